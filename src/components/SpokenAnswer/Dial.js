import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AUDIO_SEC } from '../../domain/guestLimits';
import { colors, radius } from '../../styles/theme';
import { formatSeconds } from '../../utils/time';
import { Ring } from '../Ring';
import { Row } from '../Row';
import { Text } from '../Text';

const BARS = 19;
const [LOWEST_BAR_PX, HIGHEST_BAR_PX] = [6, 56];
const SILENCE_DB = -55;
const READ_EVERY_MS = 120;

const loudnessOf = (decibels = SILENCE_DB) => Math.min(Math.max(1 - decibels / SILENCE_DB, 0), 1);

export function Dial({ seconds, caption }) {
  return (
    <Ring size={210} share={Math.min(seconds / MAX_AUDIO_SEC, 1)}>
      <Text variant="hero">{formatSeconds(seconds)}</Text>
      <Text variant="caption">{caption}</Text>
    </Ring>
  );
}

/** The running time, over the microphone's loudness in the last two seconds. */
export function LiveDial({ readStatus }) {
  const [{ seconds, levels }, setHeard] = useState({ seconds: 0, levels: Array(BARS).fill(0) });
  useEffect(() => {
    const timer = setInterval(() => {
      const { durationSec, decibels } = readStatus();
      setHeard((heard) => ({
        seconds: Math.max(heard.seconds, Math.floor(durationSec)),
        levels: [...heard.levels.slice(1), loudnessOf(decibels)],
      }));
    }, READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [readStatus]);
  return (
    <>
      <Dial seconds={seconds} caption="Recording" />
      <Row aria-hidden center gap="xs" style={styles.wave}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: level * HIGHEST_BAR_PX }]} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wave: { height: HIGHEST_BAR_PX },
  bar: { width: 6, minHeight: LOWEST_BAR_PX, borderRadius: radius.pill, backgroundColor: colors.gold },
});
