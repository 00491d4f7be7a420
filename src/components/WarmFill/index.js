import { LinearGradient } from 'expo-linear-gradient';
import { warmGradient } from '../../styles/theme';

const DIRECTIONS = {
  across: { start: [0, 0], end: [1, 0] },
  diagonal: { start: [0, 0], end: [1, 1] },
  down: { start: [0, 0], end: [0, 1] },
  up: { start: [0, 1], end: [0, 0] },
};

export function WarmFill({ direction = 'across', ...rest }) {
  return <LinearGradient colors={warmGradient} {...DIRECTIONS[direction]} {...rest} />;
}
