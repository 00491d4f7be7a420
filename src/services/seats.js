import { watchConnection } from '../lib/connection';
import { randomId, sha256Of } from '../lib/crypto';
import { deviceStore } from '../lib/deviceStore';
import { fileStore } from '../lib/fileStore';
import { watchForeground } from '../lib/foreground';
import { systemTimers } from '../lib/timers';
import { windowStore } from '../lib/windowStore';
import { createAutosave } from './autosave';
import { callGuest } from './guest';

// A seat is one person's `{ token, key, email }`. Several may have used one link on this device.
const SEATS = 'guest-seats/';
const SEAT_IN_USE = 'guest-seat-in-use';

// Each of these is in memory too, so that an attempt goes on when storage is full or blocked.
const seats = new Map();
const runs = new Map();
let seatInUse;

const ignore = () => null;

async function openRun(seat) {
  const run = createAutosave({
    ...seat,
    call: callGuest,
    store: deviceStore,
    files: { ...fileStore, hash: sha256Of },
    timers: systemTimers,
    newId: randomId,
  });
  await run.open();
  let wasOnline = true;
  watchConnection((isOnline) => {
    if (isOnline !== wasOnline && hasWorkLeft(run)) run.reconnect();
    wasOnline = isOnline;
  });
  watchForeground((isInFront) => hasWorkLeft(run) && (isInFront ? run.wake() : run.sleep()));
  return run;
}

function hasWorkLeft(run) {
  const { attempt, receipt, unsent, uploads } = run.getSnapshot();
  return Boolean(attempt) && (!receipt || unsent.length + uploads.length > 0);
}

/** A seat's autosave. It outlives the screens, so that leaving them stops no sending. */
export function runOf(seat) {
  if (!runs.has(seat.key)) runs.set(seat.key, openRun(seat));
  return runs.get(seat.key);
}

/** Replaces the seat's autosave with one read from storage, which another tab may have written to since. */
export async function reloadSeat(seat) {
  const staleRun = await runOf(seat);
  if (staleRun.getSnapshot().hasLocalCopy) {
    staleRun.close();
    runs.delete(seat.key);
  }
  return { ...seat, run: await runOf(seat) };
}

/** A link's seats, or with no token every link's, each with its `run`. What they left unsent goes out. */
export async function openSeats(token = '') {
  const names = (await deviceStore.keysUnder(SEATS + token).catch(ignore)) ?? [];
  const stored = await Promise.all(names.map((name) => deviceStore.read(name).catch(ignore)));
  for (const seat of stored.filter(Boolean)) seats.set(seat.key, seat);
  const found = [...seats.values()].filter((seat) => seat.token.startsWith(token));
  return Promise.all(found.map(async (seat) => ({ ...seat, run: await runOf(seat) })));
}

/** A seat to start in, stored before any call. A Start that got no reply is repeated with the same key. */
export async function freeSeat(token, email) {
  const isUnused = ({ attempt, isClosed }) => !attempt && !isClosed;
  const earlier = await openSeats(token);
  const unused = earlier.find((seat) => seat.email === email && isUnused(seat.run.getSnapshot()));
  if (unused) return unused;
  const seat = { token, key: randomId(), email, madeAt: Date.now() };
  seats.set(seat.key, seat);
  await deviceStore.write(`${SEATS}${token}/${seat.key}`, seat).catch(ignore);
  return { ...seat, run: await runOf(seat) };
}

/** Marks the seat whose answers this window may show. A reload keeps the mark; opening the link clears it. */
export function sitDown({ token, key }) {
  seatInUse = { token, key };
  return windowStore.write(SEAT_IN_USE, seatInUse).catch(ignore);
}

export function standUp() {
  seatInUse = null;
  return windowStore.remove(SEAT_IN_USE).catch(ignore);
}

export const currentSeat = async () =>
  seatInUse === undefined ? windowStore.read(SEAT_IN_USE).catch(ignore) : seatInUse;

/** The link of the attempt that was on screen when the app was killed, if it still needs its taker. */
export async function interruptedToken() {
  const seat = await currentSeat();
  return seat && hasWorkLeft(await runOf(seat)) ? seat.token : null;
}
