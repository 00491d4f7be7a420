import { newCandidate, newRecruiter } from '../dev/testing/accounts.js';
import { must } from '../dev/testing/calls.js';
import { newApplicant } from '../dev/testing/candidates.js';
import { docxOf, pdfOf, pdfOfPages, resumeLines } from '../dev/testing/documents.js';
import { startFunction } from '../dev/testing/functionProcess.js';
import { chatReply, MODEL_FAILURES, startModel } from '../dev/testing/modelEndpoint.js';
import { chooseFile } from './support/files.js';
import { button, expect, shown, test } from './support/fixtures.js';

const scoreOn = (page) => page.getByRole('img', { name: /^Score (100|\d{1,2}) out of 100$/ });
const questionsOn = (page) => page.getByRole('list', { name: 'Interview questions' }).getByRole('listitem');

test('check 4: an uploaded resume gets a score and suggestions', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await page.goto('/profile');
  await chooseFile(page, button(page, 'Upload resume'), 'amara.pdf', await pdfOf(resumeLines()));
  await button(page, 'Get feedback').click();

  await expect(scoreOn(page)).toBeVisible();
  await expect(page.getByRole('article').filter({ hasText: 'Claim your own part' })).toContainText(
    'Responsible for the weekly update',
  );
  await expect(shown(page, 'Reviewed by the built-in engine')).toBeVisible();
  await expect(page).toHaveURL(/\/profile\/feedback$/);

  await page.reload();
  await expect(scoreOn(page)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'See feedback')).toBeVisible();
});

test('a scan is named as one, and a new version fills only the chosen parts of the profile', async ({
  newPhone,
}) => {
  const account = await newApplicant({
    video: false,
    resume: { bytes: await pdfOfPages([[]]) },
    profile: { headline: 'My own words', skills: ['Figma'], experience_years: 0 },
  });
  const page = await newPhone({ account });
  await page.goto('/profile/feedback');
  await button(page, 'Get feedback').click();
  await expect(page.getByRole('alert')).toContainText('a scan or a picture');
  await expect(scoreOn(page)).toHaveCount(0);

  await chooseFile(page, button(page, 'Upload a new version'), 'amara.docx', docxOf(resumeLines()));
  await button(page, 'Replace it').click();
  await button(page, 'Review profile changes').click();
  await expect(page.getByRole('checkbox', { name: /Replaces My own words/ })).not.toBeChecked();
  await button(page, 'Update profile').click();
  await expect(shown(page, 'Profile updated')).toBeVisible();
  expect(await must(account.client.from('candidate_profiles').select().single())).toMatchObject({
    headline: 'My own words',
    skills: ['Figma', 'JavaScript', 'React', 'SQL', 'Git'],
    experience_years: 6,
  });
});

test('check 12: a free-plan recruiter gets insights and 8 questions, to copy', async ({ newPhone }) => {
  const account = await newRecruiter();
  expect(account.plan_type).toBe('free');
  const page = await newPhone({ account });
  await page.goto('/menu');
  await page.getByRole('button', { name: /Resume Insights/ }).click();
  await chooseFile(page, button(page, 'Upload a resume'), 'huge.pdf', new Uint8Array(5 * 2 ** 20 + 1));
  await expect(page.getByRole('alert')).toContainText('over the limit of 5 MB');
  await chooseFile(page, button(page, 'Upload a resume'), 'amara.pdf', await pdfOf(resumeLines()));

  await expect(shown(page, /Frontend Developer with about 6 years/)).toBeVisible();
  await expect(shown(page, /^Shows measured results/)).toBeVisible();
  await expect(shown(page, /listed, with no example of use/)).toBeVisible();
  await expect(questionsOn(page)).toHaveCount(8);
  await button(page, 'Copy the questions').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/^1\. .*35%.*\n8\. /s);

  await page.reload();
  await expect(questionsOn(page)).toHaveCount(8);
  await button(page, 'Clear these insights').click();
  await button(page, 'Clear').click();
  await expect(button(page, 'Upload a resume')).toBeVisible();
});

test('feedback that the model fails says so, and Retry brings its rewrites', async ({ newPhone }) => {
  const model = await startModel();
  const documents = await startFunction('documents', model.chatSecrets);
  try {
    const page = await newPhone({ account: await newApplicant({ video: false }) });
    await documents.takeOver(page);
    model.onChat(MODEL_FAILURES['a 429']);
    await page.goto('/profile/feedback?start=1');
    await expect(shown(page, 'Analysis unavailable, retry')).toBeVisible();
    await expect(scoreOn(page)).toHaveCount(0);

    model.onChat(chatReply({ rewrites: [{ id: 1, rewrite: 'Wrote the weekly update.' }] }));
    await button(page, 'Retry').click();
    await expect(shown(page, 'Wrote the weekly update.')).toBeVisible();
    await expect(shown(page, 'Reviewed by the model scripted-chat')).toBeVisible();
  } finally {
    await Promise.all([documents.stop(), model.stop()]);
  }
});
