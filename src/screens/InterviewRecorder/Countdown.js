import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { THINK_SEC, thinkingSecLeft } from '../../domain/interviewTakes';
import { colors, radius } from '../../styles/theme';

// With no thinking time left, there is still a moment to look at the camera.
const COUNT_IN_SEC = 3;
const TICK_MS = 200;
const RING_MARGIN = 72;

/** Counts down what is left of the question's thinking time, which starts when this first appears. */
export function Countdown({ question, onZero }) {
  const [fromSec] = useState(() => Math.max(thinkingSecLeft(question, Date.now()), COUNT_IN_SEC));
  const [leftSec, setLeftSec] = useState(Math.ceil(fromSec));
  const [wordsHeight, setWordsHeight] = useState(RING_MARGIN);
  const show = useEffectEvent(question.show);
  const reachZero = useEffectEvent(onZero);

  useEffect(() => {
    show();
    const endsAt = performance.now() + fromSec * 1000;
    const timer = setInterval(() => {
      const left = Math.ceil((endsAt - performance.now()) / 1000);
      return left > 0 ? setLeftSec(left) : reachZero();
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [fromSec]);

  const isThinking = fromSec > COUNT_IN_SEC;
  return (
    <View accessible role="timer" style={styles.dial}>
      <Ring size={wordsHeight + RING_MARGIN} share={leftSec / (isThinking ? THINK_SEC : COUNT_IN_SEC)}>
        <View style={styles.words} onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}>
          <Text variant="hero">{leftSec}</Text>
          <Text variant="caption" tone="text">
            {isThinking ? 's to think' : 'Get ready'}
          </Text>
        </View>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radius.pill, backgroundColor: colors.scrim },
  words: { alignItems: 'center' },
});
