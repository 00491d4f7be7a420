import { AppError } from '../../rules/appError.js';

// "Responsibilities" and "Qualifications" are omitted, because resumes use them too.
const POSTING_HEADING =
  /^(about (us|you|the (role|job))|who (we|you) are|(what )?we offer|what we(['’]re| are) looking for|(what )?you(['’]ll| will)? (do|be doing|bring|need)|(how|instructions) to apply|(job |minimum )?requirements|(minimum|required|preferred|desired|desirable) qualifications|person specification|nice to have|(working|special) conditions|benefits|perks):?$/i;
const POSTING_TITLE = /^(job (description|posting|advert)|vacancy)$/i;

/** Whether the document has a posting's headings, and no dated role or other structure of a resume. */
function isJobPosting({ roles, sections, hasEmail, hasPhone }, lines) {
  // A single date, such as a closing date, spans one month.
  const hasDatedRole = roles.some(({ dates }) => dates && dates.end - dates.start > 1);
  const hasResumeLayout = (hasEmail || hasPhone) && (sections.has('experience') || sections.has('education'));
  if (hasDatedRole || hasResumeLayout) return false;
  return lines.some(
    ({ text, isBullet, section }, index) =>
      !isBullet && section !== 'skills' && (index ? POSTING_HEADING : POSTING_TITLE).test(text),
  );
}

function hasResumeContent({ roles, education, skills, hasEmail, sections }) {
  const signs = [
    roles.length,
    education,
    skills.length > 1,
    hasEmail,
    ...['experience', 'education', 'skills'].map((kind) => sections.has(kind)),
  ];
  return signs.filter(Boolean).length >= 2 && Boolean(roles.length || education || skills.length);
}

/** Throws `not_a_resume` unless `resume`, parsed from the sectioned `lines`, is a resume. */
export function requireResume(resume, lines) {
  if (isJobPosting(resume, lines))
    throw new AppError('not_a_resume', 'This reads like a job description, not a resume.', 422);
  if (!hasResumeContent(resume))
    throw new AppError(
      'not_a_resume',
      'This does not read like a resume: it shows no work history, education or skills.',
      422,
    );
}
