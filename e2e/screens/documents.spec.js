import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { giveResume } from '../../dev/testing/candidates.js';
import { docxOf, pdfOfPages, resumeLines } from '../../dev/testing/documents.js';
import { suggestSkills } from '../../supabase/functions/_shared/rules/skills/index.js';
import { chooseFile } from '../support/files.js';
import { button, expect, shown, test } from '../support/fixtures.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';

const FILE_NAME = 'Maximiliana_Wolfeschlegelsteinhausen-Featherstonehaugh_CV_final.docx';
const resume = docxOf(
  resumeLines({ title: 'Principal Frontend Platform Developer', skills: suggestSkills('s', { limit: 30 }) }),
);

/** Pictures the screen while the function's reply is held back. */
async function pictureWorking(page, name, start) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/functions/v1/documents', (route) => released.then(() => route.continue()), {
    times: 1,
  });
  await start();
  await expect(shown(page, /^Reading .* resume/)).toBeVisible();
  await picture(page, `${name}-working`);
  release();
}

async function pictureLargeText(page, name) {
  const style = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await picture(page, `${name}-large-text`);
  await style.evaluate((element) => element.remove());
}

test('Resume Feedback', async ({ newPhone }) => {
  const account = await newCandidate();
  const page = await newPhone({ account });
  await pictureLoadingAndFailed(page, '/profile/feedback', 'resume-feedback');
  await button(page, 'Retry').click();
  await expect(button(page, 'Upload resume')).toBeVisible();
  await picture(page, 'resume-feedback-empty');

  await giveResume(account, { bytes: resume, name: FILE_NAME });
  await page.reload();
  await expect(button(page, 'Get feedback')).toBeVisible();
  await picture(page, 'resume-feedback-start');
  await pictureWorking(page, 'resume-feedback', () => button(page, 'Get feedback').click());
  await expect(shown(page, 'Your score')).toBeVisible();
  await picture(page, 'resume-feedback');
  await pictureLargeText(page, 'resume-feedback');
  await button(page, 'Upload a new version').scrollIntoViewIfNeeded();
  await picture(page, 'resume-feedback-end');
  await button(page, 'Review profile changes').click();
  await picture(page, 'resume-feedback-profile');
});

test('Resume Insights', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  const upload = button(page, 'Upload a resume');
  await page.goto('/insights');
  await expect(shown(page, 'What you get')).toBeVisible();
  await picture(page, 'resume-insights-empty');
  await chooseFile(page, upload, 'locked.pdf', await pdfOfPages([[]], { isLocked: true }));
  await expect(page.getByRole('alert')).toBeVisible();
  await picture(page, 'resume-insights-failed');
  await pictureWorking(page, 'resume-insights', () => chooseFile(page, upload, FILE_NAME, resume));
  await expect(shown(page, FILE_NAME)).toBeVisible();
  await picture(page, 'resume-insights');
  await pictureLargeText(page, 'resume-insights');
  await button(page, 'Copy the questions').scrollIntoViewIfNeeded();
  await picture(page, 'resume-insights-questions');
});
