import { mergeAnswers, newestByQuestion } from '../../domain/drafts.js';
import { createOutbox } from '../../lib/outbox.js';

const SAVE_AFTER_MS = 1200;
// Shorter than the server's grace, so that one more try fits after zero.
const MAX_RETRY_MS = 3000;
// Another tab may be a little further on than what this one finds stored.
const REVISIONS_SKIPPED_AT_RESTART = 10_000;

// Tabs share storage, so each writer has entries of its own.
const idOf = ({ writer, questionId }) => (questionId ? `${writer}/answer/${questionId}` : `${writer}/submit`);
const highestRevision = (answers) => Math.max(0, ...answers.map((answer) => answer.revision));

/** The answers on screen, and the outbox of those that the server lacks. Submit waits in it too. */
export function createAnswerSheet({ store, prefix, timers, copy, state, update, send }) {
  const outbox = createOutbox({
    store,
    prefix: `${prefix}unsent/`,
    timers,
    send,
    batchSize: Infinity,
    waitMs: SAVE_AFTER_MS,
    maxRetryMs: MAX_RETRY_MS,
  });
  let revision = 0;

  const waiting = () => outbox.getSnapshot().map((entry) => entry.value);
  const drafts = () => waiting().filter((item) => item.questionId);
  const submits = () => waiting().filter((item) => !item.questionId);

  async function queue(item) {
    if (!(await outbox.put(idOf(item), item))) await copy.distrust();
  }

  outbox.subscribe(() =>
    update({
      unsent: drafts().map((draft) => draft.questionId),
      isSubmitting: submits().length > 0,
    }),
  );

  return {
    outbox,

    async open(writer = 0) {
      const saved = await copy.readAnswers();
      await outbox.open();
      const stored = [...saved, ...drafts().filter((draft) => draft.writer >= writer)];
      if (!writer) return newestByQuestion(stored);
      revision = highestRevision([...saved, ...drafts()]) + REVISIONS_SKIPPED_AT_RESTART;
      // A takeover that was cut short leaves copies under a number that would outrank later edits.
      return newestByQuestion(
        stored.map((answer) => ({ ...answer, writer: Math.min(answer.writer, writer) })),
      );
    },

    write(questionId, content) {
      revision += 1;
      const draft = { questionId, writer: state().attempt.writer, revision, ...content };
      update({ answers: { ...state().answers, [questionId]: draft } });
      return queue(draft);
    },

    /** Takes in the server's answers, and carries what is unsent over to the reply's writer. */
    async merge(reply, sinceWriter) {
      const own = state().answers;
      const { answers, unsent } = mergeAnswers(own, reply, sinceWriter);
      const outdated = waiting().filter(({ writer }) => writer >= sinceWriter && writer < reply.writer);
      const submit = outdated.some((item) => !item.questionId) ? [{ writer: reply.writer }] : [];
      const ids = Object.keys({ ...own, ...answers });
      const isChanged = ids.some((id) => own[id]?.value !== answers[id]?.value);
      revision = Math.max(revision, highestRevision(Object.values(answers)));
      update({ answers, edition: state().edition + Number(isChanged) });
      await Promise.all([
        ...[...unsent, ...submit].map(queue),
        ...ids.map((id) => (answers[id] ? copy.writeAnswer(answers[id]) : copy.removeAnswer(id))),
        ...outdated.map((item) => outbox.remove(idOf(item))),
      ]);
    },

    queueSubmit: () => queue({ writer: state().attempt.writer }),
    dropCancelledSubmits: () =>
      Promise.all(submits().map((item) => outbox.dropIfRemovedFromStore(idOf(item)))),
    cancelSubmit: () => Promise.all(submits().map((item) => outbox.remove(idOf(item)))),
  };
}
