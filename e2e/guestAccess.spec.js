import { answerRows } from '../dev/testing/guests.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  expectSaved,
  fillEntry,
  pressStart,
  questionsOf,
  setVisibility,
  sitAssessment,
  startButton,
} from './support/guest.js';
import { expectAccessible } from './support/pictures.js';

const MAX_TABS = 40;
const questions = questionsOf('mcq', 'coding', 'written', 'spoken');

async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MAX_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${control}`);
}

/** Controls and words that reach past the side of the window, outside anything that scrolls sideways. */
const cutOff = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('button, input, textarea, [role], [dir]')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !scrollsSideways(element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

test('the whole assessment can be taken by keyboard alone', async ({ page }) => {
  const press = (control, key = 'Enter') => tabTo(control).then(() => page.keyboard.press(key));
  const type = (control, text) => tabTo(control).then(() => page.keyboard.insertText(text));
  const assessment = await anAssessment({ questions });
  await page.goto(`/a/${assessment.token}`);
  await type(field(page, 'Your name'), 'Amara');
  await type(field(page, 'E-mail'), 'amara@example.test');
  await press(startButton(page));

  await press(page.getByRole('radio', { name: '404' }), 'Space');
  await press(button(page, 'Next'));
  await expect(page.locator(':focus')).toContainText(questions[1].prompt);
  for (const text of ['// code', 'Prose']) {
    await type(answerBox(page), text);
    await press(button(page, 'Next'));
  }
  await press(button(page, 'Start recording'));
  await expect(shown(page, /^0:(?!00)\d\d$/)).toBeVisible();
  await press(button(page, 'Stop and save'));
  await press(button(page, 'Play your recording'));
  await expectSaved(page);
  for (const name of ['Review', 'Submit answers', 'Submit']) await press(button(page, name));

  await expect(page.locator(':focus')).toContainText('Your answers are in');
  const [{ id }] = await attemptsAt(assessment);
  expect((await answerRows(id)).filter((row) => row.is_answered)).toHaveLength(4);
});

test('at 320 px and 200% text nothing is cut off, and axe finds nothing serious', async ({ newPhone }) => {
  const page = await newPhone({ viewport: { width: 320, height: 640 } });
  async function check(name) {
    expect.soft(await cutOff(page), name).toEqual([]);
    await expectAccessible(page, name);
  }
  await page.goto(`/a/${(await anAssessment({ questions })).token}`);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await fillEntry(page);
  await check('Guest Entry');
  await pressStart(page);
  for (const name of ['Next', 'Next', 'Next', 'Review', 'Submit answers', 'Submit', 'Copy receipt']) {
    await expect(button(page, name)).toBeInViewport();
    await check(`the page with ${name}`);
    await button(page, name).click();
  }
});

test('the screen stays awake, also after a visit to another app', async ({ page }) => {
  await page.addInitScript(() => {
    window.wakeLocks = new Set();
    navigator.wakeLock.request = async () => {
      const lock = { release: () => window.wakeLocks.delete(lock) };
      window.wakeLocks.add(lock);
      return lock;
    };
  });
  const heldLocks = () => page.evaluate(() => window.wakeLocks.size);
  await sitAssessment(page);
  await expect.poll(heldLocks).toBe(1);
  // A browser drops a hidden page's locks.
  await setVisibility(page, 'hidden');
  await page.evaluate(() => window.wakeLocks.clear());
  await setVisibility(page, 'visible');
  await expect.poll(heldLocks).toBe(1);
});
