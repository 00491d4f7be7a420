import { StyleSheet } from 'react-native';
import { colors, maxTextScale } from '../../styles/theme';
import { BaseText } from './BaseText';

const HEADING_LEVELS = { header: 1, title: 2, section: 2 };
const MUTED_VARIANTS = new Set(['caption', 'small', 'label']);

/** `variant` is a key of the theme's `type`, and `tone` a key of its `colors`. */
export function Text({ variant = 'body', tone, center, grow, style, ...rest }) {
  const headingLevel = HEADING_LEVELS[variant];
  const defaultTone = MUTED_VARIANTS.has(variant) ? 'muted' : 'text';
  return (
    <BaseText
      variant={variant}
      maxFontSizeMultiplier={maxTextScale[variant]}
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        styles.text,
        toneStyles[tone ?? defaultTone],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const toneStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
