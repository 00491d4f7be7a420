import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { motion } from '../../styles/theme';

const TURN_MS = 1100;

function useTween(from, toValue, { useNativeDriver = true, loops = false } = {}) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const timing = loops ? { duration: TURN_MS, easing: Easing.linear } : { duration: motion.durationMs };
    const step = Animated.timing(value, { toValue, useNativeDriver, ...timing });
    const animation = loops ? Animated.loop(step) : step;
    let isCurrent = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isCurrent && isReduced) value.setValue(toValue);
      else if (isCurrent) animation.start();
    });
    return () => {
      isCurrent = false;
      animation.stop();
    };
  }, [value, toValue, useNativeDriver, loops]);
  return (start, end) => value.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
}

export function Rise({ style, children }) {
  const between = useTween(0, 1);
  const rising = { opacity: between(0, 1), transform: [{ translateY: between(motion.risePx, 0) }] };
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}

export function Glide({ share, children }) {
  const between = useTween(share, share, { useNativeDriver: false });
  return <Animated.View style={{ width: between('0%', '100%') }}>{children}</Animated.View>;
}

export function Spin({ children }) {
  const between = useTween(0, 1, { loops: true });
  return (
    <Animated.View style={{ transform: [{ rotate: between('0deg', '360deg') }] }}>{children}</Animated.View>
  );
}
