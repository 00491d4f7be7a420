import { analyse } from '../_shared/ai/analyse.js';
import { readDocument } from '../_shared/ai/reading/readDocument.js';

export const thisMonth = () => new Date().toISOString().slice(0, 7);

/** Runs a job on a file's text. The result's `notice` says what of the file it could not take in, if anything. */
export async function analyseFile(job, ownerId, bytes, details) {
  const { lines, notice } = await readDocument(bytes);
  const result = await analyse(job, ownerId, { lines, today: thisMonth(), ...details });
  return { ...result, notice: [notice, result.notice].filter(Boolean).join(' ') || null };
}
