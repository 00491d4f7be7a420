import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { colors, maxTextScale } from '../../styles/theme';

const HEADING_LEVELS = { header: 1, title: 2, section: 2 };
const MUTED_VARIANTS = new Set(['caption', 'small', 'label']);

/** `variant` is a key of the theme's type, and `tone` a key of its colours. */
export function Text({ variant = 'body', tone, center, grow, style, ...rest }) {
  const level = HEADING_LEVELS[variant];
  const color = colors[tone ?? (MUTED_VARIANTS.has(variant) ? 'muted' : 'text')];
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={maxTextScale[variant]}
      role={level && 'heading'}
      aria-level={level}
      style={[styles.text, { color }, center && styles.center, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
