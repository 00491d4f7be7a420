import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { publicClient } from '../localSupabase.js';
import { invoke } from './calls.js';
import { sql } from './database.js';
import { toneWav } from './sound.js';

const client = publicClient();

export const newKey = () => randomBytes(16).toString('hex');
export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const callGuest = (input, bytes) => invoke(client, 'guest', input, bytes && new Blob([bytes]));
export const openLink = (token) => callGuest({ action: 'open', token });

/** A device that holds an attempt. A draft with no revision gets the next one. */
async function deviceHolding(attempt, { token, key }) {
  const { writer, privateToken } = attempt;
  const [{ id: attemptId }] = await sql(
    `select attempt.id from assessment_attempts attempt
     join assessment_invites invite on invite.id = attempt.invite_id where invite.token = $1`,
    [privateToken],
  );
  let revision = 0;
  const revised = (draft) => ({ revision: ++revision, ...draft });
  const call = (action, input, bytes) => callGuest({ action, token, key, writer, ...input }, bytes);
  const save = (drafts = []) => call('save', { answers: drafts.map(revised) });

  return {
    ...attempt,
    token,
    key,
    attemptId,
    call,
    save,
    submit: (drafts = []) => call('submit', { answers: drafts.map(revised) }),
    answer: (questionId, value) => save([{ questionId, value }]),
    speak: (questionId, bytes = toneWav(), draft = {}) =>
      call(
        'uploadAudio',
        revised({ questionId, audioHash: hashOf(bytes), durationSec: 1, mimeType: 'audio/wav', ...draft }),
        bytes,
      ),
    sendPhoto: (kind, bytes) => call('uploadPhoto', { kind }, bytes),
  };
}

export async function startGuest(token, { key = newKey(), ...person } = {}) {
  const entry = { name: 'Amara Okafor', email: `${randomUUID()}@example.test`, ...person };
  return deviceHolding(await callGuest({ action: 'start', token, key, ...entry }), { token, key });
}

/** The same guest on a second device, through their private link. */
export async function continueElsewhere({ privateToken: token }) {
  const key = newKey();
  return deviceHolding(await callGuest({ action: 'takeOver', token, key, claim: newKey() }), { token, key });
}

export const moveDeadline = (attemptId, secondsFromNow) =>
  sql('update assessment_attempts set deadline = now() + make_interval(secs => $2) where id = $1', [
    attemptId,
    secondsFromNow,
  ]);

export const attemptRow = async (attemptId) =>
  (await sql('select * from assessment_attempts where id = $1', [attemptId]))[0];

export const answerRows = (attemptId) =>
  sql('select * from attempt_answers where attempt_id = $1 order by question_id', [attemptId]);

export const lateRows = (attemptId) =>
  sql('select * from late_answers where attempt_id = $1 order by question_id, arrived_at', [attemptId]);
