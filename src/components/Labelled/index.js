import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../styles/theme';
import { Announcement } from '../Announcement';
import { Text } from '../Text';
import { ScrollToError } from './ScrollToError';

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, error, hint, grow, children }) {
  const fieldRef = useRef(null);
  return (
    <View ref={fieldRef} style={[styles.group, grow && styles.grow]}>
      {label ? (
        <Text variant="label" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          tone={error ? 'bad' : 'muted'}
          role={error ? 'alert' : undefined}
          style={styles.inset}
        >
          {error || hint}
        </Text>
      ) : null}
      <Announcement message={error} />
      <ScrollToError fieldRef={fieldRef} error={error} />
    </View>
  );
}

/** The pill that an input sits in. */
export const inputFrame = ({ isFocused, error }) => [
  styles.frame,
  isFocused && styles.focused,
  Boolean(error) && styles.wrong,
];

const styles = StyleSheet.create({
  group: { gap: 6 },
  grow: { flex: 1, alignSelf: 'flex-start' },
  inset: { paddingLeft: 22, paddingRight: space.xs },
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    borderRadius: radius.block,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.gold },
  wrong: { borderColor: colors.bad },
});
