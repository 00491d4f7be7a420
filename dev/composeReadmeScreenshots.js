import sharp from 'sharp';

// Reads the output of `npm run screens`.
const SCREEN_NAMES = [
  'guest-entry',
  'guest-coding-offline',
  'guest-confirmation',
  'candidate-dashboard',
  'candidate-pool-ranked',
];
const OUTPUT_FILE = 'docs/screenshots.png';
const SCREEN_WIDTH = 390;
const GAP_PX = 16;

const inputFiles = SCREEN_NAMES.map((name) => `screens/${name}-${SCREEN_WIDTH}.png`);

await sharp(inputFiles, { join: { across: inputFiles.length, shim: GAP_PX, background: '#404A58' } })
  .png({ palette: true })
  .toFile(OUTPUT_FILE);
