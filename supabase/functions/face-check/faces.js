import { shrink, wholeOf } from './pixels.js';

// Far stricter than the library's usual 0.6, which passes many impostors in some groups.
const MATCH_BELOW_DISTANCE = 0.4;
// The detector misses a face that fills a larger input, and each further size costs memory of its own.
const SEARCH_PX = 224;
const TILE_SHARE = 0.45;
const TILE_STARTS = [0, (1 - TILE_SHARE) / 2, 1 - TILE_SHARE];
const MARGIN_SHARE = 0.3;
const FIRST_LOOK = { inputSize: SEARCH_PX, scoreThreshold: 0.5 };
// The second look only places a face that the first was sure of.
const SECOND_LOOK = { inputSize: SEARCH_PX, scoreThreshold: 0.2 };

/** Runs `read` on an area at the detector's size. A tensor of a whole photo would take too much memory. */
async function inArea(library, picture, area, read) {
  const scale = Math.min(1, SEARCH_PX / Math.max(area.width, area.height));
  const [width, height] = [area.width, area.height].map((side) => Math.floor(side * scale));
  const tensor = library.tf.tensor3d(shrink(picture, area, width, height), [height, width, 3], 'int32');
  try {
    return await read(tensor, scale);
  } finally {
    tensor.dispose();
  }
}

const facesIn = (library, picture, area) =>
  inArea(library, picture, area, async (tensor, scale) =>
    (await library.tinyFaceDetector(tensor, FIRST_LOOK)).map(({ box }) =>
      box.rescale(1 / scale).shift(area.x, area.y),
    ),
  );

/** Nine overlapping tiles, in which the small face on a card is large enough to find. */
const tilesOf = ({ width, height }) =>
  TILE_STARTS.flatMap((across) =>
    TILE_STARTS.map((down) => ({
      x: width * across,
      y: height * down,
      width: width * TILE_SHARE,
      height: height * TILE_SHARE,
    })),
  );

function holdsCentreOf(outer, { x, y, width, height }) {
  const [across, down] = [x + width / 2, y + height / 2];
  return across > outer.left && across < outer.right && down > outer.top && down < outer.bottom;
}

/** Each face once, smallest first. A tile's edge can cut a face, and that part is not another face. */
async function facesBySize(library, picture, areas) {
  const found = [];
  for (const area of areas) found.push(...(await facesIn(library, picture, area)));
  return found
    .sort((a, b) => a.area - b.area)
    .filter((face, place) => !found.slice(place + 1).some((larger) => holdsCentreOf(larger, face)));
}

// Step by step, because a failure in the library's chained calls cannot be caught and ends the process.
async function descriptorOf(library, tensor, detection) {
  async function inBox(box, read) {
    const [crop] = await library.extractFaceTensors(tensor, [box]);
    return read(crop).finally(() => crop.dispose());
  }
  const points = await inBox(detection, library.detectFaceLandmarks);
  const { landmarks } = library.extendWithFaceLandmarks({ detection }, points);
  return inBox(landmarks.align(null, { useDlibAlignment: true }), library.computeFaceDescriptor);
}

/** A face's 128 numbers, from a closer second look; undefined if that look finds no face. */
async function describe(library, picture, face) {
  if (!face) return undefined;
  const margin = Math.max(face.width, face.height) * MARGIN_SHARE;
  const [x, y] = [face.left, face.top].map((edge) => Math.max(0, edge - margin));
  const width = Math.min(picture.width, face.right + margin) - x;
  const height = Math.min(picture.height, face.bottom + margin) - y;
  return inArea(library, picture, { x, y, width, height }, async (tensor) => {
    const [detection] = await library.tinyFaceDetector(tensor, SECOND_LOOK);
    return detection && descriptorOf(library, tensor, detection);
  });
}

/** The finding for an ID photo and a selfie. */
export async function compareFaces(library, { id, selfie }) {
  const inSelfie = await facesBySize(library, selfie, [wholeOf(selfie)]);
  const person = await describe(library, selfie, inSelfie.at(-1));
  if (!person) return 'no_face_in_selfie';

  // The smallest face is the card's: whoever holds it up may be in the photo too, and would match themselves.
  const onId = await facesBySize(library, id, [wholeOf(id), ...tilesOf(id)]);
  const holder = await describe(library, id, onId[0]);
  if (!holder) return 'no_face_on_id';

  return library.euclideanDistance(person, holder) < MATCH_BELOW_DISTANCE ? 'match' : 'no_match';
}
