import { mdiKeyboardTab } from '@mdi/js';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';

const KEYS = [
  { name: 'Indent', before: '  ', icon: mdiKeyboardTab },
  { name: 'Braces', before: '{', after: '}' },
  { name: 'Parentheses', before: '(', after: ')' },
  { name: 'Square brackets', before: '[', after: ']' },
  { name: 'Semicolon', before: ';' },
  { name: 'Equals', before: '=' },
  { name: 'Double quote', before: '"' },
  { name: 'Single quote', before: "'" },
  { name: 'Less than', before: '<' },
  { name: 'Greater than', before: '>' },
  { name: 'Colon', before: ':' },
  { name: 'Underscore', before: '_' },
];

// In a browser, a key that took the focus would close the phone's keyboard.
const leaveFocus = (event) => event.preventDefault();

export const SymbolRow = memo(function SymbolRow({ disabled, onInsert }) {
  return (
    <ScrollView
      horizontal
      tabIndex={disabled ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.keys}
    >
      {KEYS.map(({ name, before, after, icon }) => (
        <Touch
          key={name}
          label={name}
          controlKey="symbol"
          disabled={disabled}
          onMouseDown={leaveFocus}
          onPress={() => onInsert(before, after)}
          style={styles.key}
        >
          {icon ? (
            <Icon path={icon} size={20} />
          ) : (
            <Text variant="code">{after ? `${before} ${after}` : before}</Text>
          )}
        </Touch>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  keys: { flexGrow: 1, gap: space.xs },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.key,
    backgroundColor: colors.card,
  },
});
