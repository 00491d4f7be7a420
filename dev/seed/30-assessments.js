import { fold } from '../../supabase/functions/_shared/rules/fold.js';
import { newAssessment, newInvite } from '../testing/assessments.js';
import { must } from '../testing/calls.js';
import { sql } from '../testing/database.js';
import { moveDeadline, startGuest } from '../testing/guests.js';
import { frontendGuests, LATE_WRITING } from './sampleGuests.js';
import { analystQuestions, frontendQuestions, supportQuestions } from './sampleQuestions.js';

const personNamed = (name) => ({ name, email: `${fold(name).replace(' ', '.')}@example.test` });

/** Makes an assessment and its sample activity once. Later runs only keep it open. */
async function ensureAssessment(recruiter, fields, addActivity) {
  const [kept] = await sql(
    `update assessments set mode = $3, expires_at = greatest(expires_at, date_trunc('hour', now()) + interval '7 days')
     where recruiter_id = $1 and title = $2 returning token`,
    [recruiter.id, fields.title, fields.mode],
  );
  if (kept) return kept;
  const [{ expiresAt }] = await sql(`select date_trunc('hour', now()) + interval '14 days' as "expiresAt"`);
  const assessment = await newAssessment(recruiter, { ...fields, expiresAt });
  await addActivity(assessment);
  return assessment;
}

async function sitFrontendCheck(recruiter, token, { name, answers, minutes, spokenScore, isLate }) {
  const guest = await startGuest(token, personNamed(name));
  await guest.save(Object.entries(answers).map(([questionId, value]) => ({ questionId, value })));
  await guest.speak('design');
  if (isLate) {
    await moveDeadline(guest.attemptId, -40);
    await guest.answer('speed', LATE_WRITING);
  } else {
    await guest.submit();
  }
  await sql(
    'update assessment_attempts set started_at = submitted_at - make_interval(mins => $2) where id = $1',
    [guest.attemptId, minutes],
  );
  if (!spokenScore) return;
  await must(
    recruiter.client.rpc('score_by_hand', {
      p_attempt_id: guest.attemptId,
      p_question_id: 'design',
      p_score: spokenScore,
    }),
  );
}

async function inviteSupportCandidates(recruiter, assessment) {
  await newInvite(recruiter, assessment, { ...personNamed('Noor Hassan'), extraMinutes: 10 });
  const person = personNamed('Callum Reid');
  const guest = await startGuest((await newInvite(recruiter, assessment, person)).token, person);
  await guest.submit([
    { questionId: 'triage', value: '1' },
    {
      questionId: 'refund',
      value:
        'I am sorry about the double charge. I can confirm the refund, and the money will arrive within three days.',
    },
  ]);
}

async function sitAnalystTest({ token }) {
  const guest = await startGuest(token, { ...personNamed('Irene Castillo'), identity: 'no_camera' });
  await guest.submit([
    { questionId: 'typical', value: '1' },
    {
      questionId: 'revenue',
      value:
        'select customer_id, sum(amount) as total\nfrom orders\ngroup by customer_id\norder by total desc\nlimit 5;',
    },
  ]);
}

export async function seed({ recruiter }) {
  await ensureAssessment(
    recruiter,
    {
      title: 'Data analyst SQL test',
      roleTitle: 'Data Analyst',
      mode: 'verified',
      timeLimitMin: 20,
      questions: analystQuestions,
    },
    sitAnalystTest,
  );
  await ensureAssessment(
    recruiter,
    {
      title: 'Support lead writing exercise',
      roleTitle: 'Support Lead',
      mode: 'invite',
      timeLimitMin: 15,
      questions: supportQuestions,
    },
    (assessment) => inviteSupportCandidates(recruiter, assessment),
  );
  const open = await ensureAssessment(
    recruiter,
    {
      title: 'Frontend developer skills check',
      roleTitle: 'Frontend Developer',
      mode: 'open',
      questions: frontendQuestions,
    },
    ({ token }) => Promise.all(frontendGuests.map((guest) => sitFrontendCheck(recruiter, token, guest))),
  );
  return { guestToken: open.token };
}
