import { fourQuestions, newAssessment } from '../testing/assessments.js';
import { answerInterview, applyTo } from '../testing/candidates.js';
import { sql } from '../testing/database.js';
import { startGuest } from '../testing/guests.js';
import { advanceTo } from '../testing/pipeline.js';
import { seededCandidates } from './20-candidates.js';
import { people } from './people.js';

const OPEN_FOR_MS = 90 * 24 * 3_600_000;

// Each is a first name, the stage reached, and whether that stage's interview or assessment is done.
const APPLICANTS = {
  recruiter: {
    'Frontend Developer': [
      ['Amara', 'Assessment'],
      ['Luis', 'Assessment', 'done'],
      ['Daniel', 'Interviewing', 'done'],
      ['Jonas', 'Reviewed'],
      ['Omar', 'Pending'],
      ['Mei', 'Pending'],
      ['Tomasz', 'Rejected'],
    ],
    'Support Lead': [
      ['Tomasz', 'Interviewing'],
      ['Hannah', 'Reviewed'],
      ['Omar', 'Pending'],
    ],
    'Backend Engineer': [
      ['Jonas', 'Hired'],
      ['Elif', 'Pending'],
      ['Amara', 'Rejected'],
    ],
    'Product Designer': [
      ['Mei', 'Interviewing'],
      ['Amara', 'Reviewed'],
      ['Daniel', 'Pending'],
    ],
    'Data Analyst': [
      ['Priya', 'Reviewed'],
      ['Elif', 'Pending'],
      ['Amara', 'Pending'],
    ],
  },
  companyRecruiter: {
    'Design Systems Engineer': [
      ['Amara', 'Interviewing'],
      ['Daniel', 'Reviewed'],
      ['Luis', 'Pending'],
      ['Omar', 'Rejected'],
    ],
    'Registered Nurse': [
      ['Grace', 'Assessment', 'done'],
      ['Sofía', 'Pending'],
    ],
    'Medical Receptionist': [
      ['Hannah', 'Hired'],
      ['Tomasz', 'Pending'],
    ],
    Physiotherapist: [['Sofía', 'Interviewing', 'done']],
  },
};

const CARE_QUESTIONS = [
  {
    id: 'choice',
    type: 'mcq',
    prompt: "A caller asks for a relative's test results. What do you do first?",
    points: 2,
    options: ['Read them out', 'Check that the patient has agreed to share them', 'E-mail them instead'],
    correct: [1],
    multiple: false,
  },
  {
    id: 'written',
    type: 'written',
    prompt: 'A patient has waited an hour and is upset. What do you do?',
    points: 4,
    keyPoints: ['Listen and apologise', 'Explain the delay and give a realistic time'],
  },
];

const ASSESSMENTS = {
  recruiter: {
    jobTitle: 'Frontend Developer',
    title: 'Second round for engineers',
    questions: fourQuestions.filter(({ type }) => type !== 'spoken'),
    answers: {
      choice: '1',
      code: 'function sum(numbers) {\n  return numbers.reduce((total, number) => total + number, 0);\n}\n',
      written: 'I would measure with a profiler on a real phone first, and then split the largest bundle.',
    },
  },
  companyRecruiter: {
    jobTitle: 'Registered Nurse',
    title: 'Working with patients',
    questions: CARE_QUESTIONS,
    answers: {
      choice: '1',
      written: 'I listen, apologise, explain the delay and tell them a realistic time.',
    },
  },
};

const idByTitle = async (table, recruiter, title) =>
  (await sql(`select id from ${table} where recruiter_id = $1 and title = $2`, [recruiter.id, title]))[0]?.id;

async function ensureAssessment(recruiter, { jobTitle, title, questions }) {
  const [existingId, jobId] = await Promise.all([
    idByTitle('assessments', recruiter, title),
    idByTitle('jobs', recruiter, jobTitle),
  ]);
  const expiresAt = new Date(Date.now() + OPEN_FOR_MS);
  return (
    existingId ?? (await newAssessment(recruiter, { jobId, title, questions, mode: 'invite', expiresAt })).id
  );
}

// The steps before any invitation are moved into the past, so that the timelines read like real ones.
const backdate = (applicationId, place) =>
  sql(
    `with earlier as (
       update application_history
       set changed_at = changed_at - make_interval(mins => (300 + $2 * 47) * case stage when 'Pending' then 2 else 1 end)
       where application_id = $1 and stage in ('Pending', 'Reviewed') returning stage, changed_at
     )
     update applications set created_at = (select min(changed_at) from earlier),
       stage_changed_at = coalesce((select changed_at from earlier where earlier.stage = applications.stage), stage_changed_at)
     where id = $1`,
    [applicationId, place],
  );

async function takeThrough({ recruiter, assessmentId, answers }, person, jobId, stage, isDone) {
  const { id } = await applyTo(person, jobId);
  const hasFinished = (step) => isDone || stage !== step;
  const goesPastInterview = stage === 'Assessment' || stage === 'Hired';

  const { interview } = await advanceTo(recruiter, id, goesPastInterview ? 'Interviewing' : stage);
  if (interview && hasFinished('Interviewing')) await answerInterview(person, interview.id);
  if (!goesPastInterview) return id;

  const { invite } = await advanceTo(recruiter, id, 'Assessment', { assessmentId });
  if (hasFinished('Assessment')) {
    const taker = await startGuest(invite.token, { name: person.name });
    await taker.submit(Object.entries(answers).map(([questionId, value]) => ({ questionId, value })));
  }
  await advanceTo(recruiter, id, stage);
  return id;
}

async function fillJob(hiring, candidates, title, applicants) {
  const jobId = await idByTitle('jobs', hiring.recruiter, title);
  const [isUntouched] = await sql(
    `select from jobs where id = $1 and status = 'open' and not exists (select from applications where job_id = $1)`,
    [jobId],
  );
  if (!isUntouched) return;
  for (const [place, [firstName, stage, isDone]] of applicants.entries()) {
    const person = candidates[people.findIndex(({ name }) => name.startsWith(firstName))];
    await backdate(await takeThrough(hiring, person, jobId, stage, isDone), place);
  }
}

export async function seed(accounts) {
  const candidates = await seededCandidates(accounts);
  for (const [login, jobs] of Object.entries(APPLICANTS)) {
    const recruiter = accounts[login];
    const hiring = {
      ...ASSESSMENTS[login],
      recruiter,
      assessmentId: await ensureAssessment(recruiter, ASSESSMENTS[login]),
    };
    await Promise.all(
      Object.entries(jobs).map(([title, applicants]) => fillJob(hiring, candidates, title, applicants)),
    );
  }
}
