import { currentSeat, openSeats } from './seats';

/** The submitted attempts on this device that share the current attempt's link and e-mail. */
async function findOwnSubmittedRuns() {
  const { token, key } = await currentSeat();
  const seats = await openSeats(token);
  const { email } = seats.find((seat) => seat.key === key);
  return seats
    .filter((seat) => seat.email === email && seat.run.getSnapshot().receipt)
    .map((seat) => seat.run);
}

export async function requestGuestDeletion() {
  const runs = await findOwnSubmittedRuns();
  await Promise.all(runs.map((run) => run.requestDeletion()));
}

export async function cancelGuestDeletion() {
  const runs = await findOwnSubmittedRuns();
  await Promise.all(runs.map((run) => run.cancelDeletion()));
}
