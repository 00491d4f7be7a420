import { mdiChevronRight } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { textSize } from '../../styles/lettering';
import { radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const LONG_TITLE_LENGTH = 32;

/** `trailing` is read as part of the row; `action` is a control of its own beside it. */
export function ListRow({ leading, title, subtitle, tone, trailing, action, onPress, label }) {
  const Frame = onPress ? Touch : View;
  return (
    <View style={[styles.wrapping, styles.container]}>
      <Frame
        style={[styles.row, styles.main, onPress && styles.pressable]}
        {...(onPress && { onPress, label })}
      >
        {leading}
        <View style={[styles.wrapping, styles.rest]}>
          <View style={[styles.text, title?.length > LONG_TITLE_LENGTH && styles.longText]}>
            <Text variant="value" tone={tone}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {trailing}
        </View>
        {onPress && !trailing && !action && <Icon path={mdiChevronRight} size={20} />}
      </Frame>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  container: { rowGap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(140) },
  rest: { flex: 1 },
  // The negative margin cancels the padding, so that the rounded ripple does not clip the content.
  pressable: {
    margin: -space.xs,
    marginHorizontal: -space.sm,
    padding: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.key,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(110) },
  // On a phone this wraps `trailing` below the text.
  longText: { flexBasis: textSize(240) },
});
