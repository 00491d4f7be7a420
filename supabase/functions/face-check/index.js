import decodeJpeg from 'npm:@jsquash/jpeg@2.2.0/decode';
import { imageDimensionsFromData } from 'npm:image-dimensions@2.6.0';
import { PHOTO_BUCKET, PHOTO_SIDE_PX } from '../_shared/rules/identityPhotos.js';
import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { object } from '../_shared/yup.js';
import { download } from './download.js';
import { faceLibrary } from './faceLibrary.js';
import { compareFaces } from './faces.js';
import { isSamePicture } from './pixels.js';

const MIN_SIDE_PX = 64;
const BUSY_WAIT_SEC = 2;

let isBusy = false;

/** A stored photo's pixels, or null if it is damaged or of a size that the app never sends. */
async function readPhoto(key) {
  const bytes = new Uint8Array(await (await download(PHOTO_BUCKET, key)).arrayBuffer());
  const { width, height } = imageDimensionsFromData(bytes) ?? {};
  // A small file can unpack into more pixels than a function has memory for.
  if (![width, height].every((side) => side >= MIN_SIDE_PX && side <= PHOTO_SIDE_PX)) return null;
  const image = await decodeJpeg(bytes.buffer, { preserveOrientation: true }).catch(() => null);
  // ImageData's fields are getters, which are slow in a loop over pixels.
  return image && { data: image.data, width: image.width, height: image.height };
}

async function findingFor(keys) {
  const id = await readPhoto(keys.id);
  const selfie = await readPhoto(keys.selfie);
  if (!id || !selfie) return 'unavailable';
  if (isSamePicture(id, selfie)) return 'same_picture';
  return compareFaces(await faceLibrary(), { id, selfie });
}

async function compare({ input }) {
  const attempt = { p_attempt_id: input.attemptId };
  const keys = await callSql('identity_photo_keys', attempt);
  const finding = keys.id && keys.selfie ? await findingFor(keys) : 'unavailable';
  await callSql('record_face_finding', { ...attempt, p_finding: finding });
  return { finding };
}

/** One instance has the memory for one check, so a second goes back to the queue. */
async function compareInTurn(call) {
  if (isBusy) return { waitSec: BUSY_WAIT_SEC };
  isBusy = true;
  return compare(call).finally(() => (isBusy = false));
}

serveActions({
  compare: { caller: 'worker', input: object({ attemptId: uuidField.required() }), run: compareInTurn },
});
