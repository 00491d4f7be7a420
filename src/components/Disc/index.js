import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { WarmFill } from '../WarmFill';

/** An icon or a few letters in a circle: on the gradient, or on grey when `plain`. */
export function Disc({ icon, text, size = 44, plain }) {
  const tone = plain ? 'text' : 'deep';
  const style = [styles.disc, { minWidth: size, minHeight: size }];
  const content = icon ? (
    <Icon path={icon} size={size / 2} tone={tone} />
  ) : (
    <Text variant={size > 56 ? 'figure' : 'value'} tone={tone}>
      {text}
    </Text>
  );
  return plain ? (
    <View aria-hidden style={style}>
      {content}
    </View>
  ) : (
    <WarmFill aria-hidden direction="diagonal" style={style}>
      {content}
    </WarmFill>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
});
