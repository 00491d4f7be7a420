import { StyleSheet, View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Text } from '../../components/Text';
import { radius, space, tints, type } from '../../styles/theme';

/** A notice that takes as little room from the answer as it can. */
export function Banner({ lead, advice }) {
  return (
    <View role="alert" style={styles.banner}>
      <Text variant="caption" tone="text">
        <Text variant="caption" tone="text" style={styles.lead}>
          {lead}
        </Text>
        {` ${advice}`}
      </Text>
      <Announcement message={`${lead} ${advice}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.area,
    backgroundColor: tints.gold,
  },
  lead: { fontFamily: type.value.fontFamily },
});
