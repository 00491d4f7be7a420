const isAnswered = (answer) => Boolean(answer?.audioHash || answer?.value?.trim());

const recordingsAmong = (uploads) => uploads.filter((upload) => upload.questionId);

/** How many answers the server does not have in full. */
export const waitingCountOf = ({ unsent, uploads }) =>
  new Set([...unsent, ...recordingsAmong(uploads).map((upload) => upload.questionId)]).size;

export const answeredCountOf = ({ answers }) => Object.values(answers).filter(isAnswered).length;

/** Why the server turned a recording down, if it did. */
export const refusedRecordingOf = ({ uploads }) =>
  recordingsAmong(uploads).find(({ refusal }) => refusal)?.refusal;

/** Where the newest answers are. 'saved' always means on the server. */
export function savingStatusOf(state) {
  const { answers, unsent, fault, isSlow, hasLocalCopy } = state;
  if (refusedRecordingOf(state) || Object.values(answers).some(({ refusal }) => refusal)) return 'unsaved';
  if (!waitingCountOf(state)) return 'saved';
  if (fault || isSlow) return hasLocalCopy ? 'onDevice' : 'unsaved';
  return unsent.length ? 'saving' : 'uploading';
}

export function questionProgressOf({ answers, uploads, place }, id) {
  return {
    isAnswered: isAnswered(answers[id]),
    isFlagged: place.flagged.includes(id),
    isUploading: uploads.some(({ questionId }) => questionId === id),
  };
}
