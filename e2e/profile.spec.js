import { newCandidate } from '../dev/testing/accounts.js';
import { newApplicant } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { docxOf, resumeLines } from '../dev/testing/documents.js';
import { recordTake } from './support/candidate.js';
import { chooseFile } from './support/files.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import { untilSaved } from './support/savedReads.js';

const PROFILE_REQUESTS = '**/candidate_profiles?*';

const profileOf = async ({ id }) =>
  (await sql('select * from candidate_profiles where user_id = $1', [id]))[0];

test('a candidate fills in the profile across a reload, and adds a resume', async ({ newPhone }) => {
  const account = await newCandidate();
  const page = await newPhone({ account });
  await page.goto('/profile');
  await button(page, 'Edit profile').click();
  await field(page, 'Headline').fill('  Night   nurse ');
  await field(page, 'Years of experience').fill('plenty');
  await page.getByRole('radio', { name: 'Diploma' }).click();
  await field(page, 'Add a skill').fill('triage, reactjs');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/profile');

  await page.reload();
  await button(page, 'Edit profile').click();
  await expect(shown(page, 'Your unsaved changes are back')).toBeVisible();
  await button(page, 'Save profile').click();
  await expect(shown(page, 'Enter a number from 0 to 60')).toBeVisible();
  await field(page, 'Years of experience').fill('2,5');
  await button(page, 'Save profile').click();
  await expect(shown(page, 'Night nurse')).toBeVisible();
  expect(await profileOf(account)).toMatchObject({
    headline: 'Night nurse',
    experience_years: '2.5',
    education_level: 'diploma',
    skills: ['Triage', 'React'],
  });

  const upload = button(page, 'Upload resume');
  await chooseFile(page, upload, 'photo.pdf', Buffer.from('GIF89a'));
  await expect(shown(page, 'not a PDF or DOCX')).toBeVisible();
  await chooseFile(page, upload, 'Résumé 2027.docx', docxOf(resumeLines()));
  await expect(shown(page, 'Résumé 2027.docx')).toBeVisible();
  const [reply] = await Promise.all([
    page.context().waitForEvent('response', (response) => response.url().includes('.docx?token=')),
    button(page, 'Open resume').click(),
  ]);
  expect([reply.status(), new URL(reply.url()).searchParams.get('download')]).toEqual([
    200,
    'Resume-2027.docx',
  ]);
});

test('an expired video link is renewed, and a denied camera is explained', async ({ newPhone }) => {
  const account = await newApplicant();
  const page = await newPhone({ account, permissions: [] });
  const expire = (route) => route.fulfill({ status: 400, json: { error: 'InvalidJWT' } });
  await page.route(/\.mp4\?token=/, expire, { times: 1 });
  await page.goto('/profile');
  await expect(page.locator('video')).toHaveJSProperty('duration', 4);

  await button(page, 'Replace intro video').click();
  await expect(shown(page, 'Allow the camera and microphone')).toBeVisible();
  await expect(button(page, 'Record now')).toBeDisabled();
  await button(page, 'Open settings').click();
  await expect(shown(page, 'address bar')).toBeVisible();
  await button(page.getByRole('dialog'), 'Close').click();

  await page.context().grantPermissions(['camera', 'microphone']);
  await button(page, 'Try again').click();
  await recordTake(page);
  await expect(button(page, 'Save')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep it').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Recorded /)).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  const files = await sql("select name from storage.objects where bucket_id = 'videos' and name like $1", [
    `${account.id}/%`,
  ]);
  expect(files).toEqual([{ name: (await profileOf(account)).intro_video_key }]);
});

test('saving a form that opened from the cache keeps a newer edit from another device', async ({
  newPhone,
}) => {
  const account = await newApplicant({ video: false, resume: false, profile: { location: 'Lagos' } });
  const page = await newPhone({ account });
  await page.goto('/profile/edit');
  await untilSaved(page, 'Lagos');
  await sql("update candidate_profiles set location = 'Accra' where user_id = $1", [account.id]);
  const pendingRoutes = [];
  await page.route(PROFILE_REQUESTS, (route) => pendingRoutes.push(route));
  await page.reload();
  await expect(field(page, 'Location')).toHaveValue('Lagos');
  await field(page, 'Headline').fill('Night nurse');

  await page.route(PROFILE_REQUESTS, (route) => route.continue());
  await Promise.all(pendingRoutes.map((route) => route.continue()));
  await expect(field(page, 'Location')).toHaveValue('Accra');
  await button(page, 'Save profile').click();

  await expect.poll(() => profileOf(account)).toMatchObject({ headline: 'Night nurse', location: 'Accra' });
});
