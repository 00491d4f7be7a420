import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import { Spin } from '../Motion';
import { Circle, G } from '../Svg';
import { WarmPaint } from '../WarmPaint';

const SPINNING_SHARE = 0.3;

/** A ring filled to `share`, from 0 to 1, around its children. With no share it spins. */
export function Ring({ share, size = 48, children }) {
  const strokeWidth = Math.max(5, Math.round(size / 13));
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  const drawing = (
    <WarmPaint size={size}>
      {(warm) => (
        <G transform={`rotate(-90 ${middle} ${middle})`}>
          <Circle {...circle} stroke={colors.line} />
          {share !== 0 && (
            <Circle
              {...circle}
              stroke={warm}
              strokeLinecap="round"
              strokeDasharray={[length * (share ?? SPINNING_SHARE), length]}
            />
          )}
        </G>
      )}
    </WarmPaint>
  );
  return (
    <View style={[styles.ring, { minWidth: size, minHeight: size }]}>
      <View style={styles.drawing}>{share === undefined ? <Spin>{drawing}</Spin> : drawing}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
