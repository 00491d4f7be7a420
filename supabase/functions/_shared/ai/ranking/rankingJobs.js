import { badReply } from '../failures.js';
import { integer, list, oneOf, shape, text } from '../replySchema.js';
import { findingsFor } from './fitFindings.js';
import { fitReason } from './fitReason.js';
import { fitScore } from './fitScore.js';
import { needsOf } from './jobNeeds.js';

/** Raise it when the rules or the prompt change: every stored score is then made again. */
export const RANKING_VERSION = 2;

// A model corrects the rules and does not replace them, which also bounds what a resume could talk it into.
const MAX_ADJUSTMENT = 15;
const MAX_REASON_CHARS = 160;
// Twenty resumes and the posting have to fit a small model's context.
const SENT_CHARS = { resume: 1500, description: 3000 };

function assess({ job, applicants }) {
  const needs = needsOf(job);
  return applicants.map(findingsFor(needs)).map((found) => ({
    found,
    score: fitScore(needs, found),
    reason: fitReason(needs, found),
  }));
}

// Fits are kept on the applications and not as the recruiter's results, so they are purged with each applicant.
const keptWithApplications = { version: RANKING_VERSION, stored: false };

export const poolScoring = {
  ...keptWithApplications,
  name: 'pool-scoring',
  builtIn: (input) => ({
    fits: assess(input).map(({ score, reason }, place) => {
      const { id, fingerprint } = input.applicants[place];
      return { id, fingerprint, score, reason };
    }),
  }),
};

const labelAt = (place) => `A${place + 1}`;

export const poolRefining = {
  ...keptWithApplications,
  name: 'pool-refining',
  builtIn: (input) => ({ drafts: assess(input) }),
  model: {
    instructions: [
      'A recruiter is comparing applicants for one job. Each applicant has a rule-based fit score from 0 to 100.',
      `For each one, give an adjustment from -${MAX_ADJUSTMENT} to ${MAX_ADJUSTMENT} for what the rules cannot see:`,
      'how close their past work is to this job, and how deeply they used its skills. Use 0 when the resume adds nothing.',
      'Give one short sentence as the reason, citing only what is in the data.',
      'Repeated keywords count once. Take no account of age, gender, origin, health, family or gaps between jobs.',
    ].join(' '),
    data: ({ job, applicants }, { drafts }) => ({
      job: { ...job, description: job.description.slice(0, SENT_CHARS.description) },
      applicants: applicants.map(({ experienceYears, educationLevel, resumeText }, place) => ({
        id: labelAt(place),
        score: drafts[place].score,
        matchedSkills: drafts[place].found.matched,
        missingSkills: drafts[place].found.missing,
        experienceYears,
        educationLevel,
        resume: resumeText?.slice(0, SENT_CHARS.resume) ?? null,
      })),
    }),
    reply({ applicants }) {
      const fit = shape({
        id: oneOf(applicants.map((_applicant, place) => labelAt(place))),
        reason: text(MAX_REASON_CHARS),
        adjustment: integer(-MAX_ADJUSTMENT, MAX_ADJUSTMENT),
      });
      return shape({ fits: list(fit, applicants.length, applicants.length) });
    },
    result: (reply, { drafts }, { applicants }) => ({
      fits: applicants.map(({ id }, place) => {
        const fit = reply.fits.find((each) => each.id === labelAt(place));
        if (!fit) throw badReply('leaves out an applicant');
        const score = Math.min(100, Math.max(0, drafts[place].score + fit.adjustment));
        return { id, score, reason: fit.reason.replace(/\s+/g, ' ').trim() };
      }),
    }),
  },
};
