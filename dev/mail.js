import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { localSupabase } from './localSupabase.js';

/** Where sign-in codes arrive: Mailpit's address, or the log of a local Supabase that has no Mailpit. */
export const mailbox = () =>
  localSupabase().mailUrl ??
  /^Log.*: (.+)$/m.exec(execFileSync('supabase', ['status'], { encoding: 'utf8' }))[1];

async function latestMailTo(email) {
  if (!localSupabase().mailUrl) return readFileSync(mailbox(), 'utf8').split(`To: ${email}`).slice(1).pop();
  return (await fetch(`${mailbox()}/view/latest.txt?query=${encodeURIComponent(`to:${email}`)}`)).text();
}

export const codeSentTo = async (email) => (await latestMailTo(email))?.match(/\b\d{6}\b/)?.[0];
