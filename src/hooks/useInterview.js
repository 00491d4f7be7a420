import { useEffect, useSyncExternalStore } from 'react';
import { useUploads } from '../context/UploadsContext';
import { interruptionsOf, questionState, replacesHeld } from '../domain/interviewTakes';
import { findUpload } from '../domain/uploads';
import { readOwnInterview } from '../services/ownInterviews';
import { useRead } from './useRead';

function questionOf({ id: requestId, employerName, questions }, index, uploads) {
  const { interviewLog } = uploads;
  const answer = { kind: 'answer', requestId, index, employerName };
  const note = (change) => interviewLog.note(requestId, index, change);
  // Read afresh, because a take ends long after the render in which it began.
  const current = () =>
    questionState(
      questions[index],
      interviewLog.getSnapshot()[requestId]?.[index],
      findUpload(uploads.entries, answer),
    );

  async function count(change) {
    await note(change);
    const { started, finished } = current();
    await uploads.add({ kind: 'takes', requestId, index, started, finished });
  }

  return {
    ...current(),
    index,
    show: () => current().shownAt === null && count({ shownAt: Date.now() }),
    startTake: () => count({ started: current().started + 1 }),
    async endTake(take) {
      const { held, finished } = current();
      const kept = replacesHeld(take, held) && { held: await uploads.keepTake(take) };
      await count({ ...kept, finished: take.wasCut ? finished : finished + 1 });
    },
    send: () =>
      uploads.add({ ...answer, recording: current().held, wasInterrupted: interruptionsOf(current()) > 0 }),
    skip: () => note({ isSkipped: true }),
  };
}

/**
 * A video interview that, once read, needs no connection: each step is noted on the device and queued.
 * `interview` is undefined until both the request and those notes are there.
 */
export function useInterview(requestId) {
  const uploads = useUploads();
  const { interviewLog } = uploads;
  const log = useSyncExternalStore(interviewLog.subscribe, interviewLog.getSnapshot);
  const query = useRead({
    queryKey: ['own-interview', requestId],
    queryFn: () => readOwnInterview(requestId),
  });
  const { data, error } = query;

  const isWithdrawn = data?.state === 'withdrawn' || error?.status === 404;
  const isSending = uploads.entries.some(({ value }) => value.requestId === requestId);
  const hasSpentNotes =
    (isWithdrawn || data?.state === 'submitted') && !isSending && Boolean(log?.[requestId]);
  useEffect(() => {
    if (hasSpentNotes) interviewLog.forget(requestId);
  }, [hasSpentNotes, interviewLog, requestId]);

  if (!data || !log) return { query, isWithdrawn };
  const submission = { kind: 'submission', requestId, employerName: data.employerName };
  const interview = {
    ...data,
    questions: data.questions.map((_, index) => questionOf(data, index, uploads)),
    isSubmitting: Boolean(findUpload(uploads.entries, submission)),
    submit: () => uploads.add(submission),
  };
  return { query, isWithdrawn, interview };
}
