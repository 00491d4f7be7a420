import { answerRows } from '../dev/testing/guests.js';
import { button, expect, shown, test } from './support/fixtures.js';
import { questionsOf, sitAssessment, startRecording } from './support/guest.js';

test('fault 3: a reload during a recording restores what was recorded', async ({ page }) => {
  const { attemptId } = await sitAssessment(page, { questions: questionsOf('spoken') });
  await startRecording(page);
  await expect(shown(page, /^0:(0[4-9]|[1-5]\d)$/)).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();

  await expect.poll(() => answerRows(attemptId)).toMatchObject([{ is_answered: true }]);
  await button(page, 'Play your recording').click();
  await expect(button(page, 'Pause your recording')).toBeVisible();
});

test('the header does not say "Saved" while a recording is in progress', async ({ page }) => {
  await sitAssessment(page, { questions: questionsOf('spoken') });

  await startRecording(page);

  await expect(shown(page, 'Recording…')).toBeVisible();
  await expect(shown(page, /^Saved$/)).toBeHidden();
});
