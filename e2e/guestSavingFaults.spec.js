import { sql } from '../dev/testing/database.js';
import { answerRows, attemptRow, continueElsewhere, lateRows, moveDeadline } from '../dev/testing/guests.js';
import { INPUT_HEADER } from '../supabase/functions/_shared/rules/transport.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  continueInNewTab,
  expectSaved,
  GUEST_CALLS,
  heldText,
  leaveSeconds,
  nextQuestion,
  pressSubmit,
  questionsOf,
  recordAnswer,
  secondsOnClock,
  setVisibility,
  sitAssessment,
  startAsGuest,
  submitAnswers,
} from './support/guest.js';

const email = 'amara@example.test';

async function switchBack(page) {
  await button(page, 'Switch back to this one').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Continue').click();
}

test('fault 2: the browser is killed mid-answer, and with no further call the server submits', async ({
  page,
}) => {
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).pressSequentially('I would start by meas');
  await expectSaved(page);
  await page.context().close();

  await moveDeadline(attemptId, -5);
  await expect.poll(async () => (await attemptRow(attemptId)).submitted_at).not.toBeNull();
  expect(await heldText(attemptId)).toEqual({ q1: 'I would start by meas' });
});

test('fault 3: killed and reopened, it has the same question, text and time', async ({ page }) => {
  const { assessment, attemptId } = await sitAssessment(page, {}, { email });
  await nextQuestion(page);
  await page.route(GUEST_CALLS, (route) => route.abort());
  await answerBox(page).pressSequentially('Never sent');
  await page.close();
  await moveDeadline(attemptId, 600);

  const reopened = await continueInNewTab(page.context(), assessment.token, email);
  await expect(shown(reopened, '2 / 2')).toBeVisible();
  await expect(answerBox(reopened)).toHaveValue('Never sent');
  expect(await secondsOnClock(reopened)).toBeCloseTo(600, -2);
  expect(await heldText(attemptId)).toEqual({ q2: 'Never sent' });
  expect(await lateRows(attemptId)).toEqual([]);
});

test('fault 4: a key and Next in the same moment are saved under the right question', async ({ page }) => {
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).fill('First answe');
  await button(page, 'Next').evaluate((next) => {
    document.execCommand('insertText', false, 'r');
    next.click();
  });
  await expect(answerBox(page)).toHaveValue('');
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'First answer' });
});

test('fault 5: each kind of call is lost, then its reply, and nothing is doubled or lost', async ({
  page,
}) => {
  const tries = { start: 0, save: 0, uploadAudio: 0, submit: 0 };
  await page.route(GUEST_CALLS, async (route) => {
    const header = route.request().headers()[INPUT_HEADER];
    const { action } = header ? JSON.parse(decodeURIComponent(header)) : route.request().postDataJSON();
    if (!(action in tries) || ++tries[action] > 2) return route.continue();
    if (tries[action] === 2) await route.fetch();
    return route.abort();
  });
  const assessment = await anAssessment({ questions: questionsOf('written', 'spoken') });
  await startAsGuest(page, assessment.token);
  await answerBox(page).fill('Sent three times');
  await nextQuestion(page);
  await recordAnswer(page);
  await submitAnswers(page);
  await expect(shown(page, 'You can close this page')).toBeVisible();

  expect(Math.min(...Object.values(tries))).toBeGreaterThanOrEqual(2);
  const [attempt, ...doubles] = await attemptsAt(assessment);
  expect(doubles).toEqual([]);
  expect(await answerRows(attempt.id)).toMatchObject([{ value: 'Sent three times' }, { is_answered: true }]);
  expect(await lateRows(attempt.id)).toEqual([]);
});

test('fault 7: a stale tab blanks nothing, stops, and can take over again', async ({ page }) => {
  const { assessment, attemptId } = await sitAssessment(page, {}, { email });
  await answerBox(page).fill('First tab');
  await expectSaved(page);
  await page.route(GUEST_CALLS, (route) => route.abort());
  const second = await continueInNewTab(page.context(), assessment.token, email);
  await expect(answerBox(second)).toHaveValue('First tab');
  await answerBox(second).fill('Second tab');
  await expectSaved(second);

  await answerBox(page).fill('Stale');
  await second.reload();
  await expect.poll(async () => (await attemptRow(attemptId)).writer).toBe(3);
  await expect(answerBox(second)).toHaveValue('Second tab');
  await page.unroute(GUEST_CALLS);
  await expect(shown(page, 'Continued somewhere else')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({ q1: 'Second tab' });
  expect(await lateRows(attemptId)).toMatchObject([{ value: 'Stale', cause: 'superseded' }]);

  await switchBack(page);
  await expect(answerBox(page)).toHaveValue('Second tab');
});

test('fault 7: after a move to another device, reloading the first does not take the attempt back', async ({
  page,
  newPhone,
}) => {
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).fill('Begun on the phone');
  await expectSaved(page);
  await button(page, 'All questions').click();
  await button(page, 'Continue on another device').click();

  const laptop = await newPhone();
  await laptop.goto(await shown(page, /\/a\/\w{32}$/).textContent());
  await button(laptop, 'Continue here').click();
  await expect(answerBox(laptop)).toHaveValue('Begun on the phone');
  await page.reload();
  await expect(shown(page, 'Continued somewhere else')).toBeVisible();
  await answerBox(laptop).fill('Finished on the laptop');
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'Finished on the laptop' });
});

test('fault 7: a takeover that failed offline is not completed after reconnecting', async ({ page }) => {
  const { attemptId } = await sitAssessment(page, {}, { email });
  const [{ token }] = await sql('select token from assessment_invites where id = $1', [
    (await attemptRow(attemptId)).invite_id,
  ]);
  const otherDevice = await continueElsewhere({ privateToken: token });
  await setVisibility(page, 'visible');
  await expect(shown(page, 'Continued somewhere else')).toBeVisible();
  await page.context().setOffline(true);
  await switchBack(page);
  await expect(page.getByRole('alert')).toBeVisible();

  const claimResponse = page.waitForResponse((response) =>
    response.request().postData()?.includes('takeOver'),
  );
  await page.context().setOffline(false);
  await claimResponse;

  expect((await attemptRow(attemptId)).writer).toBe(otherDevice.writer);
});

test('fault 7: a tab that continues offline shows what another tab has stored since it loaded', async ({
  page,
}) => {
  const { assessment } = await sitAssessment(page, {}, { email });
  const secondTab = await page.context().newPage();
  await secondTab.goto(`/a/${assessment.token}`);
  await field(secondTab, 'E-mail').fill(email);
  await answerBox(page).fill('Typed after the second tab loaded');
  await expectSaved(page);

  await page.context().setOffline(true);
  await button(secondTab, 'Continue').click();

  await expect(answerBox(secondTab)).toHaveValue('Typed after the second tab loaded');
});

test('fault 7: a second tab does not send a Submit that the first has cancelled', async ({ page }) => {
  const { assessment } = await sitAssessment(page);
  await page.context().route(GUEST_CALLS, (route) => route.abort());
  await pressSubmit(page);
  const secondTab = await page.context().newPage();
  const pendingRoutes = [];
  const getActions = () => pendingRoutes.map((route) => route.request().postDataJSON().action);
  await secondTab.route(GUEST_CALLS, (route) =>
    route.request().postDataJSON().answers ? pendingRoutes.push(route) : route.abort(),
  );
  await secondTab.goto(`/a/${assessment.token}`);
  await expect(shown(secondTab, 'Is this you again?')).toBeVisible();
  await expect.poll(getActions).toEqual(['submit']);

  await button(page, 'Keep working instead').click();
  await expect(button(page, 'Submit answers')).toBeEnabled();
  await secondTab.waitForFunction(() => !Object.keys(localStorage).some((key) => key.endsWith('/submit')));
  await pendingRoutes[0].abort();

  await expect.poll(() => getActions()[1]).toBe('save');
});

test('fault 7: the tab that took over stays the writer after a reload', async ({ page }) => {
  const { assessment } = await sitAssessment(page, {}, { email });
  const secondTab = await continueInNewTab(page.context(), assessment.token, email);
  await setVisibility(page, 'visible');
  await expect(shown(page, 'Continued somewhere else')).toBeVisible();

  await secondTab.reload();

  await expect(answerBox(secondTab)).toBeEditable();
});

test('fault 10: offline for 60 s, work goes on and then syncs, Submit included', async ({ page }) => {
  await page.clock.install();
  const { attemptId } = await sitAssessment(page);
  await page.context().setOffline(true);
  await answerBox(page).fill('In a tunnel');
  await nextQuestion(page);
  await page.clock.fastForward(60_000);
  await answerBox(page).fill('Still in it');
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await expect(shown(page, 'to send 2 answers')).toBeVisible();
  await pressSubmit(page);
  await expect(shown(page, 'We submit as soon as the connection is back')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({});

  await page.context().setOffline(false);
  await expect(shown(page, '2 of 2 answers')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({ q1: 'In a tunnel', q2: 'Still in it' });
});

test('fault 11: offline across the deadline, what was saved counts and the rest arrives late', async ({
  page,
}) => {
  await page.clock.install();
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).fill('In time');
  await expectSaved(page);
  await leaveSeconds(page, attemptId, 100);
  await page.context().setOffline(true);
  await answerBox(page).fill('In time, and then more');
  await page.clock.fastForward(120_000);
  await expect(answerBox(page)).not.toBeEditable();
  await moveDeadline(attemptId, -20);

  await page.context().setOffline(false);
  await expect(shown(page, '1 late answer')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({ q1: 'In time' });
  expect(await lateRows(attemptId)).toMatchObject([{ value: 'In time, and then more', cause: 'late' }]);
});

test('fault 23: awkward text is stored exactly, and code is not corrected', async ({ page }) => {
  const texts = { q1: `\tsay("it's") -- \\n; 👩🏽‍💻 مرحبا שלום  \n`, q2: 'null', q3: '[1,2]' };
  const { attemptId } = await sitAssessment(page, {
    questions: questionsOf('coding', 'written', 'written', 'mcq'),
  });
  const switchedOff = { autocorrect: 'off', autocapitalize: 'none', spellcheck: 'false' };
  for (const [name, value] of Object.entries(switchedOff))
    await expect(answerBox(page)).toHaveAttribute(name, value);
  for (const text of Object.values(texts)) {
    await answerBox(page).fill(text);
    await nextQuestion(page);
  }
  await expect.poll(() => heldText(attemptId)).toEqual(texts);
});

test('fault 24: a pasted NUL and half an emoji are cleaned, and saving goes on', async ({ page }) => {
  const { attemptId } = await sitAssessment(page);
  await answerBox(page).evaluate((box) => {
    box.setRangeText('a\0b\ud83dc', 0, 0, 'end');
    box.dispatchEvent(new InputEvent('input', { bubbles: true, inputType: 'insertFromPaste' }));
  });
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'ab\ufffdc' });
  await answerBox(page).press('End');
  await answerBox(page).press('d');
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'ab\ufffdcd' });
});

test('fault 25: with storage blocked, server saves go on and the screen says so', async ({ page }) => {
  await page.addInitScript(() => {
    const get = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB'])
      Object.defineProperty(window, name, { get });
  });
  const { attemptId } = await sitAssessment(page, { questions: questionsOf('written', 'spoken') });
  await expect(shown(page, 'There is no copy on this phone.')).toBeVisible();
  await answerBox(page).fill('Only on the server');
  await nextQuestion(page);
  await recordAnswer(page);
  await expectSaved(page);
  expect(await answerRows(attemptId)).toMatchObject([{ value: 'Only on the server' }, { is_answered: true }]);
});

test('fault 25: when storage fills up midway, a reload shows the newest text', async ({ page }) => {
  await sitAssessment(page);
  await answerBox(page).fill('Short');
  await expectSaved(page);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Too much for the room that is left; half of it may fit.
      }
    }
  });
  await answerBox(page).fill('Short no longer');
  await expect(shown(page, 'There is no copy on this phone.')).toBeVisible();
  await expectSaved(page);
  await page.reload();
  expect(await answerBox(page).inputValue()).toBe('Short no longer');
});
