const THUMBNAIL_PX = 16;
// The mean difference, out of 255, that resizing and saving one picture again can cause.
const SAME_PICTURE_DIFFERENCE = 3;

export const wholeOf = ({ width, height }) => ({ x: 0, y: 0, width, height });

/** The RGB bytes of an area of an RGBA picture, averaged down to `width` × `height`. */
export function shrink(picture, area, width, height) {
  const rgb = new Uint8Array(width * height * 3);
  const edge = (start, length, steps, step) => Math.floor(start + (length * step) / steps);
  for (let row = 0; row < height; row += 1) {
    const top = edge(area.y, area.height, height, row);
    const bottom = edge(area.y, area.height, height, row + 1);
    for (let column = 0; column < width; column += 1) {
      const left = edge(area.x, area.width, width, column);
      const right = edge(area.x, area.width, width, column + 1);
      for (let channel = 0; channel < 3; channel += 1) {
        let sum = 0;
        for (let y = top; y < bottom; y += 1) {
          for (let x = left; x < right; x += 1) sum += picture.data[(y * picture.width + x) * 4 + channel];
        }
        rgb[(row * width + column) * 3 + channel] = sum / ((bottom - top) * (right - left));
      }
    }
  }
  return rgb;
}

/** Whether two pictures are one and the same, even after resizing or saving again. */
export function isSamePicture(...pictures) {
  const [first, second] = pictures.map((picture) =>
    shrink(picture, wholeOf(picture), THUMBNAIL_PX, THUMBNAIL_PX),
  );
  const difference = first.reduce((sum, level, place) => sum + Math.abs(level - second[place]), 0);
  return difference / first.length < SAME_PICTURE_DIFFERENCE;
}
