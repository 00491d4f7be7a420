import { readFileSync } from 'node:fs';
import { documentKind } from '../../supabase/functions/_shared/rules/documents.js';
import { serviceClient } from '../localSupabase.js';
import { newCandidate, newRecruiter } from '../testing/accounts.js';
import { invoke } from '../testing/calls.js';
import { giveResume } from '../testing/candidates.js';
import { sql } from '../testing/database.js';

/** Does the work as a new account, and leaves nothing of it behind. */
async function asPassingAccount(newAccount, work) {
  const account = await newAccount();
  try {
    return await work(account);
  } finally {
    await sql('delete from auth.users where id = $1', [account.id]);
  }
}

const askAsRecruiter = (action, bytes) =>
  asPassingAccount(newRecruiter, ({ client }) => invoke(client, 'documents', { action }, new Blob([bytes])));

const feedbackOn = (bytes, kind) =>
  asPassingAccount(newCandidate, async (candidate) => {
    const key = await giveResume(candidate, { bytes, name: `resume.${kind}` });
    try {
      return await invoke(candidate.client, 'documents', { action: 'resumeFeedback' });
    } finally {
      await serviceClient().storage.from('resumes').remove([key]);
    }
  });

/** Checks the file as the app does before sending it. */
function opened(file) {
  const bytes = readFileSync(file);
  return { bytes, kind: documentKind(bytes) };
}

export async function analyseResume(file) {
  const { bytes, kind } = opened(file);
  const { skills, educationLevel, experienceYears, ...insights } = await askAsRecruiter(
    'resumeInsights',
    bytes,
  );
  const { score, suggestions } = await feedbackOn(bytes, kind);
  return { skills, educationLevel, experienceYears, score, suggestions, ...insights };
}

export async function analyseJob(file) {
  const { fields, ...rest } = await askAsRecruiter('readJob', opened(file).bytes);
  return { ...fields, ...rest };
}
