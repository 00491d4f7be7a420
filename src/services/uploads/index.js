import { AppError } from '../../domain/errors';
import { findUpload, uploadId } from '../../domain/uploads';
import { watchConnection } from '../../lib/connection';
import { randomId } from '../../lib/crypto';
import { deviceStore } from '../../lib/deviceStore';
import { fileStore } from '../../lib/fileStore';
import { watchForeground } from '../../lib/foreground';
import { createOutbox } from '../../lib/outbox';
import { deliver } from './deliver';
import { createInterviewLog } from './interviewLog';

/** Moves a fresh take to where it outlives a restart. The result is an upload's `recording`. */
async function keepTake({ uri, extension, ...take }) {
  const name = `${randomId()}.${extension}`;
  return { ...take, name, isKept: await fileStore.keep(name, uri) };
}

/**
 * One account's recordings, and the calls that must follow them, sent one at a time and in order.
 * It is stored apart from what signing out clears, and carries on when the account returns.
 */
export function createUploadQueue(userId, onDelivered) {
  const prefix = `uploads/${userId}/`;
  const outbox = createOutbox({ store: deviceStore, prefix: `${prefix}queue/`, send });
  const interviewLog = createInterviewLog(`${prefix}interviews`);
  const queued = (upload) => findUpload(outbox.getSnapshot(), upload);
  let opened;

  function release({ kind, requestId, index, recording }, { hasArrived }) {
    if (kind === 'answer') interviewLog.note(requestId, index, { held: null, hasArrived });
    return recording && fileStore.remove(recording.name);
  }

  async function send([{ value: upload }]) {
    await opened;
    // Otherwise the application would go out with the video that the candidate meant to replace.
    if (upload.kind === 'application' && queued({ kind: 'intro' })?.isRefused) {
      throw new AppError('intro_required', 'Your intro video has to arrive first.', 409);
    }
    await deliver(userId, upload);
    await onDelivered(upload);
    await release(upload, { hasArrived: true });
  }

  async function discard({ id, value }) {
    await outbox.remove(id);
    await release(value, { hasArrived: false });
  }

  return {
    getSnapshot: outbox.getSnapshot,
    subscribe: outbox.subscribe,
    interviewLog,
    keepTake,
    discard,

    /** Returns a function that stops the sending. */
    start() {
      opened = outbox.open().then(interviewLog.open);
      const flushIf = (isGoodTime) => isGoodTime && outbox.flush();
      const watchers = [watchConnection(flushIf), watchForeground(flushIf)];
      return () => {
        watchers.forEach((stop) => stop());
        opened.then(outbox.close);
      };
    },

    async add(upload) {
      await opened;
      const replaced = queued(upload)?.value.recording;
      await outbox.put(uploadId(upload), upload);
      if (replaced && replaced.name !== upload.recording.name) await fileStore.remove(replaced.name);
    },

    /** All together, since one refusal holds up what depends on it. */
    retryRefused() {
      const refused = outbox.getSnapshot().filter(({ isRefused }) => isRefused);
      return Promise.all(refused.map(({ id }) => outbox.retry(id)));
    },

    async discardAll() {
      await opened;
      await Promise.all(outbox.getSnapshot().map(discard));
      await Promise.all(Object.keys(interviewLog.getSnapshot()).map(interviewLog.forget));
    },
  };
}
