import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { applyTo, newApplicant, newApplication, requestInterview } from '../../dev/testing/candidates.js';
import { newJob } from '../../dev/testing/jobs.js';
import { advanceTo } from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';
import { passCameraCheck, recordTake } from '../support/candidate.js';
import { button, expect, shown, test } from '../support/fixtures.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';
import { cutOffServer } from '../support/savedReads.js';

const DAY_MS = 86_400_000;
const LONG = {
  title:
    'Principal Frontend Engineer for Clinical Scheduling, Patient Messaging and Accessibility Platforms (Hybrid, Nights, m/f)',
  name: 'Maximiliana-Wilhelmina Featherstonehaugh de la Cruz Oyelaran',
  skills: Array.from(
    { length: 30 },
    (_, index) => `${index % 3 ? 'Skill' : 'A much longer skill'} ${index + 1}`,
  ),
};

async function pictureWith(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await picture(page, name);
}

async function pictureEnd(page, text, name) {
  await shown(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await picture(page, `${name}-end`);
}

async function busyCandidate({
  title = 'Frontend Developer',
  name = 'Amara Okafor',
  skills = ['React', 'CSS'],
}) {
  const [recruiter, candidate] = await Promise.all([
    newRecruiter(),
    newApplicant({ name, profile: { skills, headline: title } }),
  ]);
  const job = await newJob(recruiter, { title });
  const other = await applyTo(candidate, (await newJob(recruiter, { title: 'Support Lead' })).id);
  const application = await applyTo(candidate, job.id);
  const assessment = await newAssessment(recruiter, {
    jobId: job.id,
    title,
    expiresAt: new Date(Date.now() + DAY_MS),
  });
  await advanceTo(recruiter, application.id, 'Assessment', { assessmentId: assessment.id });
  return { recruiter, candidate, application, other };
}

for (const [suffix, content] of [
  ['', {}],
  ['-long', LONG],
]) {
  test(`the candidate's screens${suffix}`, async ({ newPhone }) => {
    const { recruiter, candidate, application, other } = await busyCandidate(content);
    if (suffix)
      await Promise.all([newSlot(recruiter, application.id), advanceTo(recruiter, other.id, 'Rejected')]);
    const page = await newPhone({ account: candidate });
    await page.goto('/home');
    await pictureWith(page, 'Get feedback', `candidate-dashboard${suffix}`);
    await page.goto('/applications');
    await pictureWith(page, 'Support Lead', `applications${suffix}`);
    await page.goto(`/applications/${application.id}`);
    await pictureWith(page, 'Up next', `timeline${suffix}`);
    await pictureEnd(page, 'What you sent', `timeline${suffix}`);
    await page.goto('/profile');
    await pictureWith(page, 'Get feedback', `profile${suffix}`);
    await pictureEnd(page, 'Location', `profile${suffix}`);
    await button(page, 'Edit profile').click();
    await pictureWith(page, 'Save profile', `profile-editor${suffix}`);
  });
}

test("the candidate's screens, loading, failed and empty", async ({ newPhone }) => {
  const account = await newCandidate();
  const page = await newPhone({ account });
  const screens = [
    ['/home', 'candidate-dashboard', 'Add your resume'],
    ['/applications', 'applications', 'No applications yet'],
    ['/profile', 'profile', 'No resume yet'],
    ['/profile/edit', 'profile-editor', 'Save profile'],
    [`/applications/${account.id}`, 'timeline', 'no longer available'],
    [`/interviews/${account.id}`, 'interview', 'Interview closed'],
  ];
  for (const [path, name] of screens) await pictureLoadingAndFailed(page, path, name);
  for (const [path, name, text] of screens) {
    await page.goto(path);
    await pictureWith(page, text, `${name}-empty`);
  }
});

test('the intro recorder', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate(), permissions: [] });
  await page.goto('/profile');
  await button(page, 'Record intro').click();
  await pictureWith(page, 'Open settings', 'intro-denied');
  await button(page, 'Open settings').click();
  await pictureWith(page, 'In your browser', 'intro-settings');
  await page.keyboard.press('Escape');
  await page.context().grantPermissions(['camera', 'microphone']);
  await button(page, 'Try again').click();
  await expect(button(page, 'Record now')).toBeEnabled();
  await picture(page, 'intro-ready');
  await recordTake(page);
  await pictureWith(page, 'Happy with it?', 'intro-review');
  await button(page, 'Record again').click();
  await pictureWith(page, 'Discard this take?', 'intro-discard');
  await button(page, 'Keep it').click();
  await cutOffServer(page);
  await button(page, 'Save').click();
  await pictureWith(page, 'Safe on this device', 'intro-uploading');
});

test('the interview recorder', async ({ newPhone }) => {
  const { candidate, application } = await newApplication();
  const request = await requestInterview(application.id);
  const page = await newPhone({ account: candidate });
  await page.goto(`/interviews/${request.id}`);
  await pictureWith(page, 'One question at a time', 'interview-briefing');
  await button(page, 'Check my camera').click();
  await expect(button(page, 'Start interview')).toBeEnabled();
  await picture(page, 'interview-camera-check');
  const reconnect = await cutOffServer(page);
  await button(page, 'Start interview').click();
  await recordTake(page);
  await pictureWith(page, 'Use this answer', 'interview-review');
  await button(page, 'Retake').click();
  await pictureWith(page, 'Replace this take?', 'interview-retake');
  await button(page, 'Not now').click();
  await button(page, 'Use this answer').click();
  await pictureWith(page, 's to think', 'interview-thinking');
  await button(page, 'Record now').click();
  await pictureWith(page, 'Recording 0:', 'interview-recording');
  await page.reload();
  await passCameraCheck(page);
  await pictureWith(page, 'No recording', 'interview-interrupted');
  await button(page, 'Record again').click();
  await button(page, 'Stop').click();
  await button(page, 'Use this answer').click();
  await pictureWith(page, 'Ready to submit', 'interview-summary');
  await button(page, 'Submit interview').click();
  await pictureWith(page, 'On its way', 'interview-sending');
  await reconnect();
  await pictureWith(page, 'Interview submitted', 'interview-submitted');
});
