import { StyleSheet } from 'react-native';
import { colors } from './brand';
import { fontFamilies, minDisplayLineHeightRatio, textSize } from './lettering';

export { colors };

export const warmGradient = [colors.ember, colors.gold];

/** Grounds for text of the same tone. */
export const tints = {
  text: colors.raised,
  gold: 'rgba(255, 217, 63, 0.13)',
  info: 'rgba(61, 185, 255, 0.15)',
  good: 'rgba(57, 217, 138, 0.13)',
  bad: 'rgba(255, 138, 128, 0.1)',
};

export const shadows = {
  ember: '0 4px 16px rgba(255, 123, 43, 0.28)',
  gold: '0 0 14px rgba(255, 217, 63, 0.2)',
  halo: '0 28px 56px rgba(255, 150, 50, 0.24)',
  float: '0 8px 24px rgba(0, 0, 0, 0.45)',
  vignette: `inset 0 0 96px 8px ${colors.canvas}`,
};

export const space = { xs: 4, sm: 8, gap: 12, md: 16, edge: 20, lg: 24, xl: 32, xxl: 48 };
export const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { rowGap: gap, columnGap: gap }])),
);
export const radius = { key: 14, area: 20, block: 28, pill: 999 };
export const size = { target: 44, control: 56, column: 640 };
export const motion = { durationMs: 280, risePx: 12 };

/** Wide capitals that would outgrow a narrow screen or their ring. All other text scales in full. */
export const maxTextScale = { hero: 1, title: 1.35, header: 1.2, score: 1.15 };

function createTextStyle(family, fontSize, lineHeight, extraStyle, maxScale) {
  const minLineHeight = family === 'display' ? Math.ceil(fontSize * minDisplayLineHeightRatio) : 0;
  return {
    fontFamily: fontFamilies[family],
    fontSize: textSize(fontSize, maxScale),
    lineHeight: textSize(Math.max(lineHeight, minLineHeight), maxScale),
    ...extraStyle,
  };
}

const capitals = (letterSpacing) => ({ textTransform: 'uppercase', letterSpacing });

export const type = {
  // A logo, so it keeps its size when text grows.
  wordmark: { fontFamily: fontFamilies.display, fontSize: 46, lineHeight: 60, ...capitals(0) },
  hero: createTextStyle('display', 44, 56, capitals(0), maxTextScale.hero),
  title: createTextStyle('display', 24, 30, capitals(0), maxTextScale.title),
  figure: createTextStyle('display', 22, 28),
  header: createTextStyle('display', 19, 26, capitals(1), maxTextScale.header),
  score: createTextStyle('display', 15, 20, null, maxTextScale.score),
  section: createTextStyle('display', 16, 22, capitals(0.8)),
  button: createTextStyle('display', 15, 20, capitals(0.8)),
  question: createTextStyle('heavy', 22, 29),
  heading: createTextStyle('heavy', 19, 25),
  value: createTextStyle('heavy', 16, 22),
  chip: createTextStyle('heavy', 13, 18),
  label: createTextStyle('heavy', 12, 16, capitals(0.8)),
  tab: createTextStyle('heavy', 11, 15),
  body: createTextStyle('plain', 16, 22),
  caption: createTextStyle('plain', 14, 19),
  small: createTextStyle('plain', 12, 16),
  code: createTextStyle('code', 14, 22),
};

export const paperTheme = {
  dark: true,
  fonts: { ...type, default: { fontFamily: fontFamilies.plain } },
  colors: { primary: colors.ember, background: colors.canvas, surface: colors.card, onSurface: colors.text },
};

const navigationFont = { fontFamily: fontFamilies.heavy, fontWeight: 'normal' };

export const navigationTheme = {
  dark: true,
  colors: {
    primary: colors.gold,
    background: colors.canvas,
    card: colors.canvas,
    text: colors.text,
    border: colors.line,
    notification: colors.ember,
  },
  fonts: { regular: navigationFont, medium: navigationFont, bold: navigationFont, heavy: navigationFont },
};
