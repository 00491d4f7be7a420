export const fontFamilies = {
  display: 'BowlbyOneSC, Arial Black, sans-serif',
  heavy: 'NunitoBlack, system-ui, sans-serif',
  plain: 'NunitoSemiBold, system-ui, sans-serif',
  code: 'ui-monospace, Menlo, Consolas, monospace',
};

/** In rem, so that text follows the browser's text size. */
export const textSize = (points) => `${points / 16}rem`;
