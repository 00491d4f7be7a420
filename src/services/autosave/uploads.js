import { AppError } from '../../domain/errors.js';
import { MAX_AUDIO_BYTES } from '../../domain/guestLimits.js';
import { createOutbox } from '../../lib/outbox.js';

const MAX_RETRY_MS = 10_000;

const getFileExtension = (mimeType) => /^audio\/(aac|webm|ogg|wav)/.exec(mimeType)?.[1] ?? 'm4a';

/** Spoken answers and identity photos. They go one at a time beside the saves, which never wait for them. */
export function createUploads({ store, prefix, timers, files, newId, state, update, sheet, server }) {
  const isPlayable = (fileName) =>
    Object.values(state().answers).some((answer) => answer.fileName === fileName);

  async function uploadAudio({ questionId, audioHash, durationSec, mimeType, ...recorded }, file) {
    // Announced in time, a recording counts however long it takes to arrive.
    if (state().unsent.includes(questionId)) await server.exchange();
    const shown = state().answers[questionId];
    const { writer, revision } = shown?.audioHash === audioHash ? shown : recorded;
    await server.ask('uploadAudio', { writer, questionId, revision, audioHash, durationSec, mimeType }, file);
  }

  async function send([{ value }]) {
    const file = await files.read(value.fileName);
    if (!file) throw new AppError('file_gone', 'The file is no longer on this phone.');
    await (value.kind ? server.ask('uploadPhoto', { kind: value.kind }, file) : uploadAudio(value, file));
  }

  const outbox = createOutbox({ store, prefix: `${prefix}files/`, timers, send, maxRetryMs: MAX_RETRY_MS });

  /** A file stays while it waits to be sent, or can still be played back. */
  function release(items) {
    const isWaiting = (name) => state().uploads.some(({ fileName }) => fileName === name);
    for (const { fileName } of items) {
      if (fileName && !isWaiting(fileName) && !isPlayable(fileName)) files.remove(fileName);
    }
  }

  outbox.subscribe(() => {
    const before = state().uploads;
    const uploads = outbox
      .getSnapshot()
      .map(({ value, isRefused, error }) => ({ ...value, refusal: isRefused ? error.message : undefined }));
    update({ uploads });
    release(before);
  });

  async function keep(uri, extension) {
    const fileName = `${newId()}.${extension}`;
    if (!(await files.keep(fileName, uri))) update({ hasLocalCopy: false });
    return fileName;
  }

  function getSavedDurationSec(questionId) {
    // After the receipt, a take that is still uploading is no longer among the answers.
    const take =
      state().answers[questionId] ?? state().uploads.find((upload) => upload.questionId === questionId);
    return take?.durationSec ?? 0;
  }

  return {
    outbox,
    release,

    async addRecording(questionId, { uri, durationSec, mimeType, wasInterrupted }) {
      // A fragment of a retake must not replace a longer take.
      if (wasInterrupted && durationSec <= getSavedDurationSec(questionId)) return;
      const fileName = await keep(uri, getFileExtension(mimeType));
      const file = await files.read(fileName);
      if (file.byteLength > MAX_AUDIO_BYTES) {
        release([{ fileName }]);
        throw new AppError('too_large', 'This recording is over 5 MB. Record a shorter one.', 413);
      }
      const audioHash = await files.hash(file);
      const replaced = state().answers[questionId] ?? {};
      const written = sheet.write(questionId, { audioHash, durationSec, mimeType, fileName, wasInterrupted });
      await Promise.all([written, outbox.put(`audio/${questionId}`, state().answers[questionId])]);
      release([replaced]);
    },

    addPhoto: async ({ kind, uri }) =>
      outbox.put(`photo/${kind}`, { kind, fileName: await keep(uri, 'jpg') }),
  };
}
