import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme';
import { Glide } from '../Motion';
import { WarmFill } from '../WarmFill';

/** A bar filled to `share`, from 0 to 1. It takes the free width of a row. */
export function Meter({ share }) {
  return (
    <View style={styles.track}>
      <Glide share={share}>
        <WarmFill style={styles.fill} />
      </Glide>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: 8, borderRadius: radius.pill },
});
