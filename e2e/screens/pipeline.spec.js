import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { answerInterview, answerQuestion } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { startGuest } from '../../dev/testing/guests.js';
import { newJob } from '../../dev/testing/jobs.js';
import { advanceTo, applicantFor, rankPool, sendAssessment } from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';
import { workUntil } from '../../dev/testing/worker.js';
import { button, expect, shown, tab, test } from '../support/fixtures.js';
import { questionsOf } from '../support/guest.js';
import { LONG_NAME, LONG_TITLE, THIRTY_SKILLS } from '../support/longContent.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';
import { anApplication, applicantCards, beginMoveForward, choose } from '../support/recruiter.js';

const ANALYSIS = {
  transcript:
    'So, um, the checkout had five steps, and I asked to test it against three. We, you know, kept three.',
  wpm: 150,
  fillerCount: 2,
  score: 82,
  reason: 'Gives a situation, their own action and its outcome.',
  engine: 'built-in',
  transcriptionEngine: 'model:whisper-small',
};

async function pictureWhen(page, locator, name) {
  await locator.first().scrollIntoViewIfNeeded();
  await picture(page, name);
}

async function pictureSheet(page, opener, name) {
  await button(page, opener).click();
  await picture(page, name);
  await button(page, 'Close').click();
}

test('a new recruiter', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  const page = await newPhone({ account: recruiter });
  await pictureLoadingAndFailed(page, `/pool/${recruiter.id}`, 'candidate-detail');
  await button(page, 'Retry').click();
  await pictureWhen(page, button(page, 'Go back'), 'candidate-detail-gone');
  await pictureLoadingAndFailed(page, '/pool', 'candidate-pool');
  await pictureLoadingAndFailed(page, '/dashboard', 'recruiter-dashboard');
  await button(page, 'Retry').click();
  await pictureWhen(page, shown(page, 'First steps'), 'recruiter-dashboard-empty');
  await pictureSheet(page, 'Create', 'recruiter-dashboard-create');
  await tab(page, 'Pool').click();
  await pictureWhen(page, shown(page, /appear here/), 'candidate-pool-empty');
});

test('the dashboard and the pool', async ({ newPhone }) => {
  const { recruiter, id } = await anApplication({ name: LONG_NAME }, { title: LONG_TITLE });
  const job = await newJob(recruiter);
  const people = [
    ['Mei Tanaka', 'Rejected', ['CSS'], 3],
    ['Luis Ferreira', 'Reviewed', ['React', 'CSS'], 4],
    [LONG_NAME, 'Pending', THIRTY_SKILLS, 1],
    ['Amara Okafor', 'Interviewing', job.skills, 6],
  ];
  let applicationId;
  for (const [name, stage, skills, years] of people) {
    ({ applicationId } = await applicantFor(job, { name, profile: { skills, experience_years: years } }));
    await advanceTo(recruiter, applicationId, stage);
  }
  await newSlot(recruiter, applicationId);
  await newSlot(recruiter, id, { type: 'recorded' });
  await sql('update interview_slots set starts_at = now() where recruiter_id = $1', [recruiter.id]);

  const page = await newPhone({ account: recruiter });
  await page.goto('/dashboard');
  await pictureWhen(page, shown(page, 'Pipeline'), 'recruiter-dashboard');
  await pictureWhen(page, button(page, 'Post a job'), 'recruiter-dashboard-jobs');
  await tab(page, 'Pool').click();
  await pictureWhen(page, applicantCards(page), 'candidate-pool');
  await pictureSheet(page, 'Skills: any', 'candidate-pool-skills');
  await pictureSheet(page, 'Status: any', 'candidate-pool-status');
  await button(page, 'Rank with AI').click();
  await choose(page, /^Frontend Developer Berlin/);
  await pictureWhen(page, tab(page, 'Best fit'), 'candidate-pool-ranked');
});

test('moving an applicant', async ({ newPhone }) => {
  const { recruiter, job, id } = await anApplication(
    { name: LONG_NAME, profile: { headline: LONG_TITLE, skills: THIRTY_SKILLS } },
    { title: LONG_TITLE },
  );
  await advanceTo(recruiter, id, 'Reviewed');
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);
  await pictureWhen(page, shown(page, LONG_NAME), 'candidate-detail-long');
  await pictureWhen(page, shown(page, 'E-mail'), 'candidate-detail-long-profile');
  await pictureSheet(page, 'More', 'candidate-detail-menu');
  await pictureSheet(page, 'Move stage', 'candidate-detail-move');
  await tab(page, 'Results').click();
  await picture(page, 'candidate-detail-results-empty');
  await beginMoveForward(page);
  await picture(page, 'candidate-detail-questions');
  await button(page, 'Move to Interviewing').click();
  await pictureWhen(page, button(page, 'Open in mail'), 'candidate-detail-message');
  await button(page, 'Close').click();
  await tab(page, 'Videos').click();
  await pictureWhen(page, shown(page, /^3\. /), 'candidate-detail-interview-awaited');

  await newAssessment(recruiter, { jobId: job.id, title: LONG_TITLE, mode: 'verified' });
  await newAssessment(recruiter);
  await beginMoveForward(page);
  await choose(page, 'Frontend skills check');
  await picture(page, 'candidate-detail-assessments');
});

test('an applicant who has done everything', async ({ newPhone }) => {
  const { recruiter, job, candidate, id } = await anApplication({ resume: { name: 'amara-okafor.pdf' } });
  const verified = await newAssessment(recruiter, {
    jobId: job.id,
    mode: 'verified',
    questions: questionsOf('mcq'),
  });
  const questions = ['Describe a time you disagreed with a design.'];
  const { interview, invite } = await advanceTo(recruiter, id, 'Assessment', {
    questions,
    assessmentId: verified.id,
  });
  await sql(`update interview_requests set due_at = now() - interval '1 day' where id = $1`, [interview.id]);
  const answerKey = await answerQuestion(candidate, interview.id, 0, { wasInterrupted: true });
  await answerInterview(candidate, interview.id);
  await (await startGuest(invite.token)).submit([{ questionId: 'q1', value: '1' }]);
  await sendAssessment(
    recruiter,
    id,
    (await newAssessment(recruiter, { jobId: job.id, title: 'CSS in depth' })).id,
  );
  await newSlot(recruiter, id);
  const pending = () =>
    sql(`select from video_responses where owner_id = $1 and analysis_status = 'pending'`, [candidate.id]);
  await workUntil(async () => (await pending()).length === 0);
  await sql(`update video_responses set analysis_status = 'done', analysis = $2 where media_key = $1`, [
    answerKey,
    ANALYSIS,
  ]);
  await rankPool(recruiter, { jobId: job.id });

  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);
  await pictureWhen(page, button(page, 'Open resume'), 'candidate-detail');
  await tab(page, 'Videos').click();
  await picture(page, 'candidate-detail-videos');
  await expect(shown(page, /^(Late|A take was interrupted)$/)).toHaveCount(2);
  await pictureWhen(page, shown(page, /^Scored by/), 'candidate-detail-analysis');
  await tab(page, 'Results').click();
  await expect(shown(page, 'The face check was declined')).toBeVisible();
  await picture(page, 'candidate-detail-results');
  await tab(page, 'History').click();
  await picture(page, 'candidate-detail-history');
});
