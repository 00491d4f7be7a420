import MaskedView from '@react-native-masked-view/masked-view';
import { Text } from '../Text';
import { WarmFill } from '../WarmFill';

export function WarmText({ variant = 'value', center, children }) {
  const text = { variant, center, children };
  return (
    <MaskedView
      style={{ alignSelf: center ? 'center' : 'flex-start' }}
      maskElement={<Text aria-hidden {...text} />}
    >
      <WarmFill>
        <Text tone="clear" {...text} />
      </WarmFill>
    </MaskedView>
  );
}
