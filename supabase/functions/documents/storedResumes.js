import { shortened } from '../_shared/ai/prose.js';
import { readDocument } from '../_shared/ai/reading/readDocument.js';
import { resumeFeedback } from '../_shared/ai/resume/feedback.js';
import { factsOf, parseResume } from '../_shared/ai/resume/parseResume.js';
import { AppError } from '../_shared/rules/appError.js';
import { callSql, dataOf, service } from '../_shared/supabase.js';
import { analyseFile, thisMonth } from './analyseFile.js';

const MOST_KEPT_CHARS = 20_000;

async function bytesOf(resumeKey) {
  const file = await dataOf(service.storage.from('resumes').download(resumeKey));
  return new Uint8Array(await file.arrayBuffer());
}

async function readingOf(bytes, ownerName) {
  try {
    const { lines } = await readDocument(bytes);
    const resume = parseResume({ lines, today: thisMonth(), ownerName });
    return { ...factsOf(resume), text: shortened(resume.text, MOST_KEPT_CHARS) };
  } catch (error) {
    // A file that is refused now would be refused on every try.
    if (error instanceof AppError) return { error: error.message };
    throw error;
  }
}

/** Keeps what ranking needs from a newly uploaded resume. No model sees it, and it uses no allowance. */
export async function readStoredResume(resumeKey) {
  const unread = await callSql('unread_resume', { p_resume_key: resumeKey });
  if (!unread) return;
  const reading = await readingOf(await bytesOf(resumeKey), unread.ownerName);
  await callSql('save_resume_reading', { p_resume_key: resumeKey, p_reading: reading });
}

export async function giveResumeFeedback({ id, name }) {
  const profiles = () => service.from('candidate_profiles');
  const { resume_key: resumeKey } = await dataOf(profiles().select('resume_key').eq('user_id', id).single());
  if (!resumeKey) throw new AppError('no_resume', 'Upload a resume first.', 409);
  const result = await analyseFile(resumeFeedback, id, await bytesOf(resumeKey), { ownerName: name });
  const feedback = { ...result, at: new Date().toISOString() };
  const saved = await dataOf(
    profiles()
      .update({ resume_feedback: feedback })
      .match({ user_id: id, resume_key: resumeKey })
      .select('user_id'),
  );
  if (!saved.length)
    throw new AppError('resume_replaced', 'Your resume changed while it was being read. Ask again.', 409);
  return feedback;
}
