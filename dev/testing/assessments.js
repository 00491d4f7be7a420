import { randomUUID } from 'node:crypto';
import { must } from './calls.js';
import { sql } from './database.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export const fourQuestions = [
  {
    id: 'choice',
    type: 'mcq',
    prompt: 'Which HTTP status says that a page was not found?',
    points: 2,
    options: ['301', '404', '500'],
    correct: [1],
    multiple: false,
  },
  {
    id: 'code',
    type: 'coding',
    prompt: 'Write sum(numbers), which returns the total of a list of numbers.',
    points: 5,
    language: 'javascript',
    starterCode: 'function sum(numbers) {\n  \n}\n',
    functionName: 'sum',
    testCases: [
      { args: '[[1, 2, 3]]', expected: '6' },
      { args: '[[]]', expected: '0' },
      { args: '[[40017, -9]]', expected: '40008' },
    ],
  },
  {
    id: 'written',
    type: 'written',
    prompt: 'A page loads slowly on phones. What do you do?',
    points: 4,
    keyPoints: ['Measure with a profiler first', 'Compress and resize images'],
  },
  {
    id: 'spoken',
    type: 'spoken',
    prompt: 'Tell us about a time you disagreed with a teammate.',
    points: 4,
    keyPoints: ['Listened to the other view', 'Names the outcome'],
  },
];

export const newAssessment = (recruiter, fields = {}) =>
  must(
    recruiter.client.rpc('save_assessment', {
      p_id: fields.id ?? randomUUID(),
      p_job_id: fields.jobId,
      p_role_title: fields.roleTitle ?? 'Frontend Developer',
      p_title: fields.title ?? 'Frontend skills check',
      p_time_limit_min: fields.timeLimitMin ?? 30,
      p_mode: fields.mode ?? 'open',
      p_expires_at: fields.expiresAt ?? new Date(Date.now() + WEEK_MS),
      p_questions: fields.questions ?? fourQuestions,
    }),
  );

export async function newInvite(recruiter, assessment, fields = {}) {
  const { name = 'Luis Ferreira', email = `${randomUUID()}@example.test`, extraMinutes } = fields;
  const { invites } = await must(
    recruiter.client.rpc('invite_guests', {
      p_assessment_id: assessment.id,
      p_people: [{ name, email }],
      p_extra_minutes: extraMinutes,
    }),
  );
  return invites[0];
}

/** Calls an SQL function as `account`. The names in `args` get their `p_` here. */
export const callAs = (account, name, args = {}) =>
  must(
    account.client.rpc(
      name,
      Object.fromEntries(Object.entries(args).map(([key, value]) => [`p_${key}`, value])),
    ),
  );

/** More scored attempts than a link lets start in a minute. They have totals but no answers. */
export const addSubmittedAttempts = (assessment, count) =>
  sql(
    `with invites as (
       insert into assessment_invites (assessment_id, from_shared_link, guest_name, guest_email, status, started_at)
       select $1, true, 'Guest ' || place, 'guest' || place || '@example.test', 'submitted', now()
       from generate_series(1, $4) place returning id
     )
     insert into assessment_attempts
       (invite_id, assessment_id, question_set_id, key_hash, started_at, deadline, submitted_at, score, max_score)
     select id, $1, $2, sha256(id::text::bytea), now() - interval '20 minutes', now() + interval '10 minutes', now(),
       row_number() over () % ($3::integer + 1), $3::integer
     from invites`,
    [assessment.id, assessment.question_set_id, assessment.total_points, count],
  );

/** Adds `count` starts to the assessment's shared link, each `age` (an SQL interval) ago. */
export const addSharedLinkStarts = (assessment, count, age = '0 seconds') =>
  sql(
    `insert into assessment_invites (assessment_id, from_shared_link, started_at)
     select $1, true, now() - $3::interval from generate_series(1, $2)`,
    [assessment.id, count, age],
  );
