import { createCountdown } from './countdown';

const MINUTE_MS = 60_000;
const DEADLINE_MS = 30 * MINUTE_MS;

const createReply = (serverMinutes) => ({
  serverTime: new Date(serverMinutes * MINUTE_MS).toISOString(),
  deadline: new Date(DEADLINE_MS).toISOString(),
});

/** A 30-minute countdown whose steady clock is stopped, as on a suspended phone. */
function startCountdown() {
  let wallMs = 0;
  const timers = { steadyNow: () => 0, wallNow: () => wallMs, setTimeout() {}, clearTimeout() {} };
  const countdown = createCountdown(timers, () => {});
  countdown.correct(createReply(0), countdown.readClocks());
  return {
    countdown,
    advanceWallClock: (minutes) => (wallMs += minutes * MINUTE_MS),
    getMinutesLeft: () => countdown.msLeft() / MINUTE_MS,
  };
}

test.each([
  { behavior: 'counts a suspension', wallMinutes: 2, expectedMinutes: 28 },
  { behavior: 'never ends the time', wallMinutes: 60, expectedMinutes: 30 },
])('when the sync fails, the wall clock $behavior', async ({ wallMinutes, expectedMinutes }) => {
  const { countdown, advanceWallClock, getMinutesLeft } = startCountdown();
  countdown.sleep();
  advanceWallClock(wallMinutes);

  await countdown.wake(Promise.resolve());

  expect(getMinutesLeft()).toBe(expectedMinutes);
});

test('a reply to the sync overrides the wall clock', async () => {
  const { countdown, advanceWallClock, getMinutesLeft } = startCountdown();
  countdown.sleep();
  advanceWallClock(10);

  const pendingWake = countdown.wake(Promise.resolve());
  countdown.correct(createReply(2), countdown.readClocks());
  await pendingWake;

  expect(getMinutesLeft()).toBe(28);
});

test('a suspension that begins during the previous sync is counted', async () => {
  const { countdown, advanceWallClock, getMinutesLeft } = startCountdown();
  countdown.sleep();
  const pendingWake = countdown.wake(Promise.resolve());
  countdown.sleep();
  await pendingWake;
  advanceWallClock(2);

  await countdown.wake(Promise.resolve());

  expect(getMinutesLeft()).toBe(28);
});

test.each([
  ['before', 0],
  ['after', 2],
])('a suspension during a request is counted once if the server answers %s it', async (_, serverMinutes) => {
  const { countdown, advanceWallClock, getMinutesLeft } = startCountdown();
  countdown.sleep();
  const sentAt = countdown.readClocks();
  advanceWallClock(2);
  countdown.correct(createReply(serverMinutes), sentAt);

  await countdown.wake(Promise.resolve());

  expect(getMinutesLeft()).toBe(28);
});

test('a reply from before a suspension does not undo its count', async () => {
  const { countdown, advanceWallClock, getMinutesLeft } = startCountdown();
  countdown.sleep();
  const sentAt = countdown.readClocks();
  advanceWallClock(2);
  await countdown.wake(Promise.resolve());

  countdown.correct(createReply(0), sentAt);

  expect(getMinutesLeft()).toBe(28);
});
