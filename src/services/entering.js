import { freeSeat, openSeats, reloadSeat } from './seats';

const RETRY_WAITS_MS = [500, 1500];

async function withRetries(work, [waitMs, ...laterWaitsMs] = RETRY_WAITS_MS) {
  try {
    return await work();
  } catch (error) {
    if (!error.isRetryable || error.status === 429 || !waitMs) throw error;
    await new Promise((resolve) => setTimeout(resolve, waitMs));
    return withRetries(work, laterWaitsMs);
  }
}

const hasAttempt = ({ run }) => Boolean(run.getSnapshot().attempt);

/** This device's seats on a link that hold an attempt, newest first. */
export async function earlierAttempts(token) {
  const seats = await openSeats(token);
  // Only the server knows whether a Start that got no reply arrived.
  await Promise.all(seats.filter((seat) => !hasAttempt(seat)).map(({ run }) => run.sync()));
  return seats.filter(hasAttempt).sort((a, b) => b.madeAt - a.madeAt);
}

export async function startAttempt(token, { photos = [], ...details }) {
  const seat = await freeSeat(token, details.email);
  await withRetries(() => seat.run.start(details));
  // The clock is running, and a missing photo only means that a person checks.
  await Promise.allSettled(photos.map(seat.run.addPhoto));
  return seat;
}

/** Makes this window the writer. With no connection, an earlier seat goes on from the device's copy. */
export async function continueAttempt(token, earlierSeat) {
  const seat = await (earlierSeat ? reloadSeat(earlierSeat) : freeSeat(token));
  if (earlierSeat) {
    await seat.run.restoreRecordingCheckpoint();
    await seat.run.sync();
  }
  const { receipt, fault, isWriter } = seat.run.getSnapshot();
  const canSkipClaim = earlierSeat && (receipt || (fault?.isRetryable && isWriter));
  if (!canSkipClaim) await withRetries(seat.run.takeOver);
  return seat;
}
