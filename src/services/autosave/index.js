import { createCountdown } from '../../lib/countdown.js';
import { createAnswerSheet } from './answerSheet.js';
import { createAttemptState } from './attemptState.js';
import { createConversation } from './conversation.js';
import { createDeviceCopy } from './deviceCopy.js';
import { createRecordingCheckpoint } from './recordingCheckpoint.js';
import { createServerLine } from './serverLine.js';
import { createUploads } from './uploads.js';

// Added time must show within 15 s, the reply included.
const IDLE_POLL_MS = 14_000;
const FAULT_POLL_MS = 5000;
const CLOSING_POLL_MS = 1800;

/**
 * One attempt on this device: its answers, clock and unsent work. `call(input, file)` reaches the guest
 * function, `store` keeps JSON, `files` keeps and hashes files, and `newId` makes a random string.
 */
export function createAutosave({ token, key, call, store, files, timers, newId }) {
  const { state, subscribe, update } = createAttemptState();
  const shared = { store, prefix: `guest/${token}/${key}/`, timers, newId, state, update };
  const copy = createDeviceCopy(shared);
  const countdown = createCountdown(timers, followClock);
  const ask = createServerLine({ ...shared, token, key, call, countdown, onReceipt: keepOnlyReceipt });
  const sheet = createAnswerSheet({ ...shared, copy, send: exchange });
  const conversation = createConversation({ ...shared, ask, copy, sheet });
  const uploads = createUploads({ ...shared, files, sheet, server: { ask, exchange } });
  const { saveCheckpoint, deleteCheckpoint, restoreCheckpoint, restoreStaleCheckpoint } =
    createRecordingCheckpoint({ ...shared, key, files, copy, addRecording: uploads.addRecording });
  let poll = null;
  let isResumed = false;

  function followClock(clock) {
    const isZeroNow = clock.isTimeUp && !state().isTimeUp;
    update(clock);
    if (isZeroNow && state().attempt && !state().receipt) sync();
  }

  function keepOnlyReceipt(receipt) {
    const { attempt, answers } = state();
    countdown.stop();
    update({ receipt, answers: {}, attempt: attempt && { writer: attempt.writer } });
    uploads.release(Object.values(answers));
    copy.write('receipt', receipt);
    copy.write('attempt', state().attempt);
    copy.removeAnswers();
  }

  function close() {
    update({ isClosed: true });
    timers.clearTimeout(poll);
    countdown.stop();
    sheet.outbox.close();
    uploads.outbox.close();
  }

  async function forgetPurged() {
    const { answers } = state();
    close();
    update({ attempt: null, receipt: null, answers: {} });
    uploads.outbox.getSnapshot().forEach(({ id }) => uploads.outbox.remove(id));
    uploads.release(Object.values(answers));
    await deleteCheckpoint();
    await copy.erase();
  }

  function keepWatch() {
    const { attempt, receipt, fault, isTimeUp, isWriter, isClosed } = state();
    timers.clearTimeout(poll);
    const isAwaitingAttempt = isResumed && fault?.isRetryable;
    if (isClosed || receipt || !(attempt || isAwaitingAttempt)) return;
    if (attempt) {
      copy.write('clock', countdown.reading());
      // Tabs share storage, so the flag is stored for each writer number.
      copy.write(`isWriter/${attempt.writer}`, isWriter);
    }
    const quietMs = isTimeUp ? CLOSING_POLL_MS : IDLE_POLL_MS;
    poll = timers.setTimeout(sync, fault ? FAULT_POLL_MS : quietMs);
  }

  async function exchange() {
    try {
      await conversation.exchange();
    } catch (error) {
      if (!error.isRetryable) update({ fault: error });
      if (error.code === 'unknown_attempt' && state().attempt) await forgetPurged();
      throw error;
    } finally {
      keepWatch();
    }
  }

  /** Sends at once, even past a call that hangs. A failure shows in the state, and is tried again. */
  async function sync() {
    if (!state().isClosed) await exchange().catch(() => {});
  }

  function move(change) {
    update({ place: { ...state().place, ...change } });
    copy.write('place', state().place);
  }

  function reconnect() {
    uploads.outbox.flush();
    return sync();
  }

  async function saveRecording(questionId, take) {
    await uploads.addRecording(questionId, take);
    await deleteCheckpoint();
    sync();
  }

  return {
    getSnapshot: state,
    subscribe,
    sync,
    reconnect,
    close,
    msLeft: countdown.msLeft,
    addPhoto: uploads.addPhoto,
    saveRecording,
    saveRecordingCheckpoint: saveCheckpoint,
    restoreRecordingCheckpoint: restoreCheckpoint,

    /** Reads the device's copy, and starts sending what an earlier run left unsent. */
    async open() {
      const names = ['attempt', 'receipt', 'place', 'clock'];
      const [attempt, receipt, place, clock] = await Promise.all(names.map(copy.read));
      const isWriter = (await copy.read(`isWriter/${attempt?.writer}`)) ?? true;
      await conversation.open();
      const answers = await sheet.open(attempt?.writer);
      if (clock && !receipt) countdown.restore(clock);
      const isUsable = Boolean(clock || receipt);
      update({
        attempt: isUsable ? attempt : null,
        receipt,
        answers,
        place: place ?? state().place,
        isWriter,
      });
      await uploads.outbox.open();
      restoreStaleCheckpoint();
    },

    start: (details) => conversation.start(details).finally(keepWatch),
    takeOver: () => conversation.takeOver().finally(keepWatch),

    /** Carries on after a restart. Unlike takeOver, it yields to a device that has taken over since. */
    resume() {
      isResumed = true;
      conversation.claimIfStillWriter();
      return sync();
    },

    async edit(questionId, value) {
      await sheet.write(questionId, { value });
      if (state().isTimeUp) sync();
    },

    turnTo(index) {
      move({ index });
      sheet.outbox.flush();
    },

    toggleFlag(questionId) {
      const { flagged } = state().place;
      const others = flagged.filter((id) => id !== questionId);
      move({ flagged: others.length < flagged.length ? others : [...flagged, questionId] });
    },

    submit: () => sheet.queueSubmit().then(sync),

    cancelSubmit() {
      update({ isSubmitUnconfirmed: true });
      return sheet.cancelSubmit();
    },

    sleep() {
      countdown.sleep();
      if (state().unsent.length) sync();
    },

    wake: () => countdown.wake(reconnect()),

    audioPath: async (questionId) => (await call({ action: 'audioLink', token, key, questionId })).path,
    requestDeletion: () => ask('requestDeletion'),
    cancelDeletion: () => ask('cancelDeletion'),
  };
}
