import { createHash } from 'node:crypto';
import { AppError } from '../_shared/rules/appError.js';
import { MAX_AUDIO_BYTES, MAX_AUDIO_SEC } from '../_shared/rules/guestLimits.js';
import { dataOf, service } from '../_shared/supabase.js';
import { string } from '../_shared/yup.js';
import { removeFiles, storeFile } from './attemptFiles.js';
import { fields, guestAction } from './guestAction.js';

const BUCKET = 'answer-audio';
const AUDIO_TYPES = ['audio/aac', 'audio/mp4', 'audio/webm', 'audio/ogg', 'audio/wav'];
// A slow phone stops its recorder a little after the limit.
const OVERRUN_SEC = 10;
const LINK_LIFE_SEC = 600;

/** The length that the file itself shows. A recording cut short may be unreadable, and is still kept. */
async function measuredSeconds(bytes) {
  // Loaded here, so that saves never wait for it.
  const { Input, BufferSource, ALL_FORMATS } = await import('npm:mediabunny@1.66.10');
  const recording = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  return Promise.all([recording.getFirstTimestamp(), recording.computeDuration()]).then(
    ([start, end]) => end - start,
    () => 0,
  );
}

async function checkRecording(bytes, contentType, { audioHash }) {
  if (bytes.length > MAX_AUDIO_BYTES)
    throw new AppError('too_large', 'A recording can be at most 5 MB.', 413);
  if (!AUDIO_TYPES.includes(contentType)) {
    throw new AppError('bad_file', 'A recording must be AAC, MP4, WebM, Ogg or WAV audio.');
  }
  if (createHash('sha256').update(bytes).digest('hex') !== audioHash) {
    throw new AppError('bad_file', 'The file that arrived is not the recording that was announced.');
  }
  if ((await measuredSeconds(bytes)) > MAX_AUDIO_SEC + OVERRUN_SEC) {
    throw new AppError('too_long', 'A recording can be at most 3 minutes long.', 413);
  }
}

async function uploadAudio({ input, file, sql }) {
  const { writer, questionId, revision, audioHash, durationSec } = input;
  const contentType = input.mimeType.split(';')[0].trim().toLowerCase();
  await checkRecording(file, contentType, input);

  const announced = await sql('guest_announce_audio', {
    p_writer: writer,
    p_draft: { questionId, revision, audioHash, durationSec },
  });
  const { results, audioKey } = announced;
  if (results[0].outcome === 'refused') return { ...announced.sync, results };

  await storeFile(BUCKET, audioKey, file, contentType);
  const { sync, replacedKeys } = await sql('guest_attach_audio', {
    p_writer: writer,
    p_audio_hash: audioHash,
  });
  await removeFiles(BUCKET, replacedKeys);
  return { ...sync, results };
}

async function audioLink({ input, sql }) {
  const { audioKey } = await sql('guest_audio_key', { p_question_id: input.questionId });
  const { signedUrl } = await dataOf(service.storage.from(BUCKET).createSignedUrl(audioKey, LINK_LIFE_SEC));
  // A function may know the project by an inner address, so the app adds the one that it knows.
  const { pathname, search } = new URL(signedUrl);
  return { path: pathname + search };
}

export const audioActions = {
  uploadAudio: guestAction({
    takesFile: true,
    input: { ...fields, audioHash: fields.audioHash.required(), mimeType: string().required() },
    run: uploadAudio,
  }),
  audioLink: guestAction({ input: { key: fields.key, questionId: fields.questionId }, run: audioLink }),
};
