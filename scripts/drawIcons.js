import sharp from 'sharp';
import { colors, markShapes } from '../src/styles/brand.js';

const attributes = (shape) =>
  Object.entries(shape)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');

function drawMark(margin) {
  const side = 100 + 2 * margin;
  return sharp(
    Buffer.from(`<svg width="1024" height="1024" viewBox="${-margin} ${-margin} ${side} ${side}">
      <linearGradient id="warm" x2="1" y2="1">
        <stop stop-color="${colors.ember}"/><stop offset="1" stop-color="${colors.gold}"/>
      </linearGradient>
      ${markShapes.steps.map((step) => `<rect ${attributes(step)} fill="url(#warm)"/>`).join('')}
      <circle ${attributes(markShapes.dot)} fill="${colors.gold}"/>
    </svg>`),
  );
}

await drawMark(36).flatten({ background: colors.canvas }).toFile('assets/icon.png');
// Android crops both of these to a circle.
await drawMark(68).toFile('assets/adaptive-icon.png');
await drawMark(12).toFile('assets/splash.png');
