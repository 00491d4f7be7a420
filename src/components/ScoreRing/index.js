import { View } from 'react-native';
import { Ring } from '../Ring';
import { Text } from '../Text';

/** A score from 0 to 100. */
export function ScoreRing({ score, label = 'Score', large }) {
  return (
    <View accessible role="img" aria-label={`${label} ${score} out of 100`}>
      <Ring share={score / 100} size={large ? 112 : 52}>
        <Text variant={large ? 'hero' : 'score'}>{score}</Text>
      </Ring>
    </View>
  );
}
