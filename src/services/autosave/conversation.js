import { draftToSend } from '../../domain/drafts.js';

const KEPT_APART = new Set(['late', 'superseded']);

/** The calls that move answers to the server and settle which tab or device is the writer. */
export function createConversation({ ask, newId, copy, sheet, state, update }) {
  let [claim, claiming] = [null, null];
  let [wantsOwnNumber, hasOwnNumber] = [false, false];

  async function adopt(reply, sinceWriter = reply.writer) {
    const { writer, privateToken, title, employerName, questions, isWriter } = reply;
    if (state().isClosed || writer < state().attempt?.writer) return;
    const attempt = state().receipt ? { writer } : { writer, privateToken, title, employerName, questions };
    const merged = state().receipt ? null : sheet.merge(reply, sinceWriter);
    update({ attempt, isWriter });
    await merged;
    if (state().hasLocalCopy) await copy.write('attempt', state().attempt);
  }

  async function sendClaim({ isForced }) {
    await copy.write('claim', claim);
    // A claim that is sent in the background must not displace another device.
    const expectedWriter = isForced ? undefined : (state().attempt?.writer ?? 0);
    try {
      const reply = await ask('takeOver', { claim, expectedWriter });
      await adopt(reply, reply.writer - 1);
    } catch (error) {
      if (error.code === 'writer_changed') update({ isWriter: false });
      else if (error.code === 'already_submitted' && state().attempt) await ask('resume');
      else throw error;
    }
    await copy.remove('claim');
    claim = null;
  }

  // Until a claim is answered, nobody knows which writer number the drafts belong under.
  const settleClaim = (options = {}) =>
    claim && (claiming ??= sendClaim(options).finally(() => (claiming = null)));

  function claimWriterNumber(options) {
    hasOwnNumber = true;
    claim ??= newId();
    return settleClaim(options);
  }

  function keepResult(draft, { outcome, message }) {
    const shown = state().answers[draft.questionId];
    if (state().isClosed || KEPT_APART.has(outcome) || shown?.revision !== draft.revision) return undefined;
    if (outcome !== 'refused') return copy.writeAnswer(shown);
    const refused = { ...shown, refusal: message };
    update({ answers: { ...state().answers, [draft.questionId]: refused } });
    return copy.writeAnswer(refused);
  }

  async function sendAs(writer) {
    const entries = sheet.outbox.getSnapshot().filter(({ value }) => value.writer === writer);
    const drafts = entries.map(({ value }) => value).filter((item) => item.questionId);
    const action = drafts.length < entries.length ? 'submit' : 'save';
    const { results, isWriter } = await ask(action, { writer, answers: drafts.map(draftToSend) });
    await settleClaim();
    if (!isWriter && writer === state().attempt.writer) update({ isWriter });
    const resultOf = (draft) => results.find(({ questionId }) => questionId === draft.questionId);
    await Promise.all(drafts.map((draft) => keepResult(draft, resultOf(draft))));
    await Promise.all(entries.map(sheet.outbox.settle));
  }

  return {
    async takeOver() {
      await claiming?.catch(() => {});
      await claimWriterNumber({ isForced: true });
    },

    async start(details) {
      await adopt(await ask('start', details));
      hasOwnNumber = true;
    },

    async open() {
      claim = await copy.read('claim');
    },

    /** A reload and a second tab look alike, so each takes a new number unless another device has one. */
    claimIfStillWriter() {
      wantsOwnNumber = true;
    },

    /** Sends whatever waits. With nothing waiting it only asks for the time. */
    async exchange() {
      await settleClaim();
      if (!state().attempt) await adopt(await ask('resume'));
      await sheet.dropCancelledSubmits();
      const writers = sheet.outbox.getSnapshot().map(({ value }) => value.writer);
      for (const writer of new Set([state().attempt.writer, ...writers])) await sendAs(writer);
      const { isWriter, receipt, isClosed } = state();
      if (wantsOwnNumber && !hasOwnNumber && isWriter && !receipt && !isClosed) await claimWriterNumber();
    },
  };
}
