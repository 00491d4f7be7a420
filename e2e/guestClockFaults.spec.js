import { sql } from '../dev/testing/database.js';
import { answerRows, lateRows, moveDeadline } from '../dev/testing/guests.js';
import { button, expect, shown, test } from './support/fixtures.js';
import {
  answerBox,
  clock,
  expectSaved,
  GUEST_CALLS,
  heldText,
  leaveSeconds,
  questionsOf,
  secondsOnClock,
  setVisibility,
  sitAssessment,
  startRecording,
} from './support/guest.js';

const MINUTE_MS = 60_000;

const moveWallClock = async (page, ms) =>
  page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);

/** Within 50 s, which allows for a slow test machine and tells minutes apart. */
const expectAbout = (page, seconds) => expect.poll(() => secondsOnClock(page)).toBeCloseTo(seconds, -2);

test('fault 1: typing until zero and pressing nothing submits the last character', async ({ page }) => {
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).fill('Until the end ');
  await leaveSeconds(page, attemptId, 2);
  for (let digit = 0; await answerBox(page).isEditable(); digit += 1)
    await page.keyboard.type(String(digit % 10));
  const typed = await answerBox(page).inputValue();

  await expect(shown(page, 'Time is up, and your answers are in')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({ q1: typed });
});

test('fault 13: after 2 minutes suspended the clock shows 2 minutes less, online or not', async ({
  page,
}) => {
  await page.clock.install();
  const initialSync = page.waitForResponse((response) => response.request().postData()?.includes('"save"'));
  const { attemptId } = await sitAssessment(page);
  await initialSync;
  // A sleeping phone's steady clock stands still while the server's and the wall's move on.
  await setVisibility(page, 'hidden');
  await moveDeadline(attemptId, 28 * 60);
  await moveWallClock(page, 2 * MINUTE_MS);
  await setVisibility(page, 'visible');
  await expectAbout(page, 28 * 60);

  await page.context().setOffline(true);
  await setVisibility(page, 'hidden');
  await moveWallClock(page, 2 * MINUTE_MS);
  await setVisibility(page, 'visible');
  await expectAbout(page, 26 * 60);
});

test("fault 14: moving the phone's clock by an hour has no effect", async ({ page }) => {
  await page.clock.install();
  await sitAssessment(page, { timeLimitMin: 90 });
  for (const minutes of [60, -120]) {
    await setVisibility(page, 'hidden');
    await moveWallClock(page, minutes * MINUTE_MS);
    await setVisibility(page, 'visible');
    await answerBox(page).fill(`Moved by ${minutes} minutes`);
    await expectSaved(page);
    expect(await secondsOnClock(page)).toBeCloseTo(90 * 60, -2);
  }
});

test('fault 15: added time shows within 15 s unaided, and unlocks a runner at zero', async ({ page }) => {
  await page.clock.install();
  const { attemptId } = await sitAssessment(page);
  await moveDeadline(attemptId, 40 * 60);
  await page.clock.fastForward(15_000);
  await expect.poll(() => secondsOnClock(page), { timeout: 10_000 }).toBeGreaterThan(39 * 60);

  await page.context().setOffline(true);
  await page.clock.fastForward(41 * MINUTE_MS);
  await expect(answerBox(page)).not.toBeEditable();
  await moveDeadline(attemptId, 10 * 60);
  await page.context().setOffline(false);
  await expect(answerBox(page)).toBeEditable();
  await expectAbout(page, 10 * 60);
});

test('fault 16: starting a minute before the link closes gives the full time', async ({ page }) => {
  const { assessment, attemptId } = await sitAssessment(page, {
    expiresAt: new Date(Date.now() + MINUTE_MS),
  });
  await sql('update assessments set expires_at = now() where id = $1', [assessment.id]);
  await page.reload();
  await answerBox(page).fill('After closing');
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'After closing' });
  await expectAbout(page, 30 * 60);
});

test('fault 21: when time ends mid-recording, what was recorded counts', async ({ page }) => {
  const { attemptId } = await sitAssessment(page, { questions: questionsOf('spoken') });
  await startRecording(page);
  await leaveSeconds(page, attemptId, 1);
  await expect.poll(() => answerRows(attemptId)).toMatchObject([{ is_answered: true }]);
  expect(await lateRows(attemptId)).toEqual([]);
});

test('fault 21: when a call comes in mid-recording, what was recorded is kept, through a reload too', async ({
  page,
}) => {
  const { attemptId } = await sitAssessment(page, { questions: questionsOf('spoken') });
  await page.route(GUEST_CALLS, (route) => route.abort());
  await startRecording(page);
  await setVisibility(page, 'hidden');
  await expect(shown(page, 'The recording was interrupted')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Play your recording')).toBeEnabled();
  await page.unroute(GUEST_CALLS);
  await expect.poll(() => answerRows(attemptId)).toMatchObject([{ is_answered: true }]);
});

test('fault 28: the clock speaks only at warnings and on request', async ({ page }) => {
  const { attemptId } = await sitAssessment(page);
  const spoken = [];
  await page.exposeFunction('speak', (words) => spoken.push(words));
  await page.evaluate(() => {
    let before = '';
    new MutationObserver(() => {
      const regions = document.querySelectorAll('[role=status], [role=alert], [aria-live]');
      const words = [...regions].map((region) => region.textContent).join('');
      if (words && words !== before) window.speak(words);
      before = words;
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await expect(clock(page)).not.toHaveText(await clock(page).textContent());
  await leaveSeconds(page, attemptId, 290);
  await leaveSeconds(page, attemptId, 55);
  await expect(clock(page)).not.toHaveText(await clock(page).textContent());
  await button(page, 'Say the time left').click();
  await expect
    .poll(() => spoken)
    .toEqual([
      'Less than 5 minutes left',
      'Less than 1 minute left',
      expect.stringMatching(/^\d+ seconds left$/),
    ]);
});
