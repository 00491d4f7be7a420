import { newInvite } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { continueElsewhere } from '../../dev/testing/guests.js';
import { button, expect, shown, test } from '../support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  chooseOption,
  expectSaved,
  fillEntry,
  leaveSeconds,
  nextQuestion,
  pressStart,
  questionsOf,
  startAsGuest,
  startRecording,
} from '../support/guest.js';
import { LONG_NAME, LONG_TITLE } from '../support/longContent.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';

async function pictureWith(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await picture(page, `guest-${name}`);
}

async function pictureAfter(page, pressed, name) {
  await button(page, pressed).click();
  await page.mouse.move(0, 0);
  await picture(page, `guest-${name}`);
}

test('a guest from the link to the receipt', async ({ page }) => {
  const questions = questionsOf('mcq', 'coding', 'written', 'spoken', 'mcq');
  const assessment = await anAssessment({ title: 'Frontend developer skills check', questions });
  await pictureLoadingAndFailed(page, `/a/${assessment.token}`, 'guest-entry');
  await page.reload();
  await fillEntry(page, { email: 'amara@example.com' });
  await picture(page, 'guest-entry');
  await pictureAfter(page, 'How your data is used', 'data-use');
  await button(page, 'Close').click();
  await pictureAfter(page, 'Test your microphone', 'microphone-test');
  await button(page, 'Done').click();

  await pressStart(page);
  await chooseOption(page, '404');
  await expectSaved(page);
  await pictureAfter(page, 'Flag this question', 'choice');
  await nextQuestion(page);
  await page.context().setOffline(true);
  await answerBox(page).fill(
    'function sum(numbers) {\n  let total = 0;\n  for (const n of numbers) {\n    total += n;\n  }\n}',
  );
  await pictureWith(page, 'Saved on this phone', 'coding-offline');
  await page.context().setOffline(false);
  await pictureAfter(page, 'Next', 'written');
  await pictureAfter(page, 'Next', 'spoken');
  await startRecording(page);
  await picture(page, 'guest-recording');
  await button(page, 'Stop and save').click();
  await pictureWith(page, 'Record again', 'recorded');

  await pictureAfter(page, 'All questions', 'overview');
  await pictureAfter(page, 'Leave for now', 'leaving');
  await button(page, 'Stay').click();
  await pictureAfter(page, 'Continue on another device', 'hand-over');
  await button(page, 'Close').click();
  await nextQuestion(page);
  await pictureAfter(page, 'Review', 'review');
  await pictureAfter(page, 'Submit answers', 'submit');
  await button(page, 'Keep working').click();

  await leaveSeconds(page, (await attemptsAt(assessment))[0].id, 0);
  await pictureWith(page, 'Time is up.', 'time-up');
  await pictureWith(page, 'Copy receipt', 'confirmation');
  await pictureAfter(page, 'Delete my data', 'deletion');
  await button(page, 'Request deletion').click();
  await pictureWith(page, 'Cancel deletion', 'deletion-requested');
  await page.goto(`/a/${assessment.token}`);
  await pictureWith(page, assessment.title, 'returning');
});

test('a long title and name, and a link that is closed or unknown', async ({ page }) => {
  const { id, token } = await anAssessment({ title: LONG_TITLE, mode: 'verified' });
  await page.goto(`/a/${token}`);
  await fillEntry(page, { name: LONG_NAME, email: 'not an address' });
  await pictureAfter(page, 'Next: face check', 'entry-long');
  await sql('update assessments set expires_at = now() where id = $1', [id]);
  await page.reload();
  await pictureWith(page, 'This assessment has closed', 'closed');
  await page.goto('/a/nothing');
  await pictureWith(page, "We can't find this link", 'unknown');
});

test('an invite that is started, taken over or submitted', async ({ page }) => {
  const assessment = await anAssessment({ title: LONG_TITLE, mode: 'invite' });
  const { token } = await newInvite(assessment.recruiter, assessment);
  await startAsGuest(page, token, { name: LONG_NAME });
  const elsewhere = await continueElsewhere({ privateToken: token });
  await page.reload();
  await pictureWith(page, 'Continued somewhere else', 'elsewhere');
  await page.goto(`/a/${token}`);
  await pictureWith(page, 'Continue here', 'started');
  await elsewhere.submit();
  await page.reload();
  await pictureWith(page, 'Already submitted', 'submitted');
  await button(page, 'See your receipt').click();
  await pictureWith(page, 'Copy receipt', 'confirmation-empty');
});
