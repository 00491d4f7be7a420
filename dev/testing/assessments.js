import { randomUUID } from 'node:crypto';
import { must } from './calls.js';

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
