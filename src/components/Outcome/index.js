import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Column } from '../Column';
import { Path } from '../Svg';
import { Text } from '../Text';
import { WarmPaint } from '../WarmPaint';

/** The body of a screen that has one thing to say. */
export function Outcome({ icon, title, message }) {
  return (
    <Column grow center>
      <View style={styles.disc}>
        <WarmPaint size={80} box={24}>
          {(warm) => <Path d={icon} fill={warm} />}
        </WarmPaint>
      </View>
      <Text variant="title" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 35, marginBottom: space.gap, borderRadius: radius.pill, backgroundColor: colors.card },
});
