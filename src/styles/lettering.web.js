export const fontFamilies = {
  display: 'BowlbyOneSC, Arial Black, sans-serif',
  heavy: 'NunitoBlack, system-ui, sans-serif',
  plain: 'NunitoSemiBold, system-ui, sans-serif',
  code: 'ui-monospace, Menlo, Consolas, monospace',
};

export const minDisplayLineHeightRatio = 1;

/** In rem, so that text follows the browser's text size. */
export const textSize = (points, maxScale) =>
  maxScale ? `min(${points / 16}rem, ${points * maxScale}px)` : `${points / 16}rem`;
