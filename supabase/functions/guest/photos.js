import { AppError } from '../_shared/rules/appError.js';
import { MAX_PHOTO_BYTES } from '../_shared/rules/guestLimits.js';
import { PHOTO_BUCKET, PHOTO_KINDS } from '../_shared/rules/identityPhotos.js';
import { callSql } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { object, string } from '../_shared/yup.js';
import { removeFiles, storeFile } from './attemptFiles.js';
import { fields, guestAction } from './guestAction.js';

const JPEG_START = [0xff, 0xd8, 0xff];

const keyOf = (attemptId, kind) => `${attemptId}/${kind}.jpg`;

async function uploadPhoto({ input, file, sql }) {
  if (file.length > MAX_PHOTO_BYTES) throw new AppError('too_large', 'A photo can be at most 2 MB.', 413);
  if (JPEG_START.some((byte, place) => file[place] !== byte)) {
    throw new AppError('bad_file', 'A photo must be a JPEG picture.');
  }
  const { sync, attemptId, isWanted } = await sql('guest_announce_photo', { p_kind: input.kind });
  if (isWanted) {
    const photoKey = keyOf(attemptId, input.kind);
    await storeFile(PHOTO_BUCKET, photoKey, file, 'image/jpeg');
    await callSql('attach_identity_photo', {
      p_attempt_id: attemptId,
      p_kind: input.kind,
      p_photo_key: photoKey,
    });
  }
  return sync;
}

async function expirePhotos({ input }) {
  await removeFiles(
    PHOTO_BUCKET,
    PHOTO_KINDS.map((kind) => keyOf(input.attemptId, kind)),
  );
}

export const photoActions = {
  uploadPhoto: guestAction({
    takesFile: true,
    input: { key: fields.key, kind: string().oneOf(PHOTO_KINDS).required() },
    run: uploadPhoto,
  }),
  expirePhotos: {
    caller: 'worker',
    input: object({ attemptId: uuidField.required() }),
    run: expirePhotos,
  },
};
