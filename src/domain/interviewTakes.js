export const THINK_SEC = 30;
export const MAX_ANSWER_SEC = 180;
export const RETAKES = 1;
const FREE_INTERRUPTIONS = 1;

/**
 * One question as the server and this device know it together. Neither can lower the other's counts.
 * `started` and `finished` count takes, `held` is the take under review, and `shownAt` is by the device's clock.
 */
export function questionState(onServer, onDevice = {}, upload) {
  const hasArrived = Boolean(onServer.hasArrived || onDevice.hasArrived);
  return {
    prompt: onServer.prompt,
    shownAt: onDevice.shownAt ?? (onServer.wasShown ? 0 : null),
    started: Math.max(onServer.started, onDevice.started ?? 0),
    finished: Math.max(onServer.finished, onDevice.finished ?? 0),
    held: onDevice.held,
    upload,
    hasArrived,
    isDone: hasArrived || Boolean(upload || onDevice.isSkipped),
  };
}

// A take is counted before the camera rolls, so one that the app did not survive counts as interrupted.
export const interruptionsOf = ({ started, finished }) => started - finished;

export function takesLeft(question) {
  const used = question.started - Math.min(interruptionsOf(question), FREE_INTERRUPTIONS);
  return Math.max(1 + RETAKES - used, 0);
}

/** Thinking time runs from the first sight of the question, also while the app is closed. */
export function thinkingSecLeft({ shownAt, started }, now) {
  if (shownAt === null) return THINK_SEC;
  const passedSec = (now - shownAt) / 1000;
  return started > 0 || passedSec < 0 ? 0 : Math.max(THINK_SEC - passedSec, 0);
}

/** A take that was cut off never displaces a whole one. */
export const replacesHeld = (take, held) => !held || held.wasCut || !take.wasCut;
