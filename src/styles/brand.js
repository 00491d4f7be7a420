/** Plain values, so that the app's configuration and the icon script can read them too. */
export const colors = {
  canvas: '#1A1B23',
  deep: '#14161D',
  card: '#2D3241',
  raised: '#404A58',
  ember: '#FF7B2B',
  amber: '#FFAC33',
  gold: '#FFD93F',
  sky: '#3DB9FF',
  info: '#86D3FF',
  text: '#FFFFFF',
  muted: '#B4B9C7',
  good: '#39D98A',
  bad: '#FF8A80',
  chosen: '#48301F',
  line: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(8, 9, 12, 0.72)',
  // Not 'transparent': Android treats a text colour of 0x00000000 as unset and draws black.
  clear: 'rgba(255, 255, 255, 0)',
};

/** Three rising steps and a dot, in a 100 × 100 box. */
export const markShapes = {
  steps: [
    { x: 1, y: 73, width: 29, height: 27, rx: 11 },
    { x: 35.5, y: 53, width: 29, height: 47, rx: 11 },
    { x: 70, y: 33, width: 29, height: 67, rx: 11 },
  ],
  dot: { cx: 84.5, cy: 13.5, r: 13.5 },
};
