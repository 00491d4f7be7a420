import { StyleSheet, View } from 'react-native';
import { motion } from '../../styles/theme';

// CSS keeps these off the main thread. The page's own style sheet stops them under "reduce motion".

export const Rise = ({ style, children }) => <View style={[style, styles.rise]}>{children}</View>;

export const Glide = ({ share, children }) => (
  <View style={[styles.glide, { width: `${share * 100}%` }]}>{children}</View>
);

export const Spin = ({ children }) => <View style={styles.spin}>{children}</View>;

const styles = StyleSheet.create({
  rise: {
    animationDuration: `${motion.durationMs}ms`,
    animationKeyframes: { from: { opacity: 0, transform: `translateY(${motion.risePx}px)` } },
  },
  glide: { transitionProperty: 'width', transitionDuration: `${motion.durationMs}ms` },
  spin: {
    animationDuration: '1100ms',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
    animationKeyframes: { to: { transform: 'rotate(360deg)' } },
  },
});
