import { publicClient, workerHeaders } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { callAs, newAssessment, newInvite } from '../../dev/testing/assessments.js';
import { must } from '../../dev/testing/calls.js';
import { sql } from '../../dev/testing/database.js';
import { openLink, startGuest } from '../../dev/testing/guests.js';
import { newHiringRound } from '../../dev/testing/hiringRound.js';
import { workUntil } from '../../dev/testing/worker.js';

/** Every table, the files' and the sign-ins' included, that holds any of these texts. */
async function tablesHolding(texts) {
  const tables = await sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'private', 'auth', 'storage')`);
  const scans = tables.map(
    ({ name }) =>
      `select '${name}' as name where exists (select from ${name} held where held::text like any ($1))`,
  );
  const holding = await sql(scans.join(' union all '), [texts.map((text) => `%${text}%`)]);
  return holding.map(({ name }) => name).sort();
}

// The private tables fill and empty while the worker runs.
const lasting = (tables) => tables.filter((name) => !name.startsWith('private.'));
const tracesOf = ({ id, name, email }) => [id, name, email];

const backdate = (table, id, age = '7 days') =>
  sql(`update ${table} set deletion_requested_at = deletion_requested_at - $2::interval where id = $1`, [
    id,
    age,
  ]);

const purgeTasks = (id) =>
  sql(`select * from private.tasks where function_name = 'purge' and input ->> 'id' = $1`, [id]);

async function expectPurged(id, traces) {
  await workUntil(async () => !(await purgeTasks(id)).length);
  // Other work that was queued for these rows finds them gone, and ends.
  await workUntil(async () => !(await tablesHolding(traces)).includes('private.tasks'));
  expect(await tablesHolding(traces)).toEqual([]);
}

const filesIn = (folder) =>
  sql(`select name from storage.objects where name like $1 || '/%' order by name`, [folder]);

test("an interrupted purge still leaves nothing of a candidate, and all of other people's data", async () => {
  const { recruiter, candidate, guest, taker, job, assessment } = await newHiringRound();
  await must(recruiter.client.rpc('invite_referral', { p_email: candidate.email }));
  const traces = [...tracesOf(candidate), taker.attemptId];
  const others = [guest.name, guest.attemptId, job.description, assessment.token];
  const othersBefore = lasting(await tablesHolding(others));
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(['auth.users', 'storage.objects', 'public.late_answers']),
  );

  await must(candidate.client.rpc('request_account_deletion'));
  await backdate('users', candidate.id);
  // One call removes a batch of files and stops, as a killed function would.
  const body = { action: 'account', id: candidate.id };
  await must(publicClient().functions.invoke('purge', { body, headers: workerHeaders() }));

  await expectPurged(candidate.id, traces);
  expect(lasting(await tablesHolding(others))).toEqual(othersBefore);
  expect(await filesIn(guest.attemptId)).toHaveLength(2);
});

test("a recruiter's links close at once, and after the purge their applicant keeps everything", async () => {
  const { recruiter, candidate, application, assessment, job, guest } = await newHiringRound();
  const candidateFiles = await filesIn(candidate.id);

  await must(recruiter.client.rpc('request_account_deletion'));
  expect(await openLink(assessment.token)).toMatchObject({ state: 'closed' });
  await backdate('users', recruiter.id);

  await expectPurged(recruiter.id, [
    ...tracesOf(recruiter),
    recruiter.employer_name,
    job.description,
    guest.attemptId,
  ]);
  expect(await filesIn(candidate.id)).toEqual(candidateFiles);
  expect(await sql('select job_id from applications where id = $1', [application.id])).toEqual([
    { job_id: null },
  ]);
});

test("a guest's purge leaves nothing of them, and does not free their invite", async () => {
  const { guest, guestInvite, taker } = await newHiringRound();
  await guest.call('requestDeletion');
  await backdate('assessment_attempts', guest.attemptId);

  await expectPurged(guest.attemptId, [guest.attemptId, guest.name, guest.email]);
  await expect(startGuest(guestInvite.token)).rejects.toMatchObject({ code: 'already_submitted' });
  expect(await filesIn(taker.attemptId)).toHaveLength(2);
});

test("a guest's purge deletes the unused invite that was derived from their attempt", async () => {
  const recruiter = await newRecruiter();
  const invite = await newInvite(recruiter, await newAssessment(recruiter));
  const guest = await startGuest(invite.token);
  await guest.submit();
  await callAs(recruiter, 'invite_again', { id: invite.id });

  await guest.call('requestDeletion');
  await backdate('assessment_attempts', guest.attemptId);

  await expectPurged(guest.attemptId, [invite.email]);
});

test("an account's purge covers a personal invite that was sent to its address", async () => {
  const [recruiter, candidate] = await Promise.all([newRecruiter(), newCandidate()]);
  const invite = await newInvite(recruiter, await newAssessment(recruiter), { email: candidate.email });
  const guest = await startGuest(invite.token);
  await guest.speak('spoken');

  await must(candidate.client.rpc('request_account_deletion'));
  await backdate('users', candidate.id);

  await expectPurged(candidate.id, [candidate.email, guest.attemptId]);
});

test('nothing is purged for 7 days, and until then the request can be cancelled', async () => {
  const { id, client } = await newCandidate();
  await must(client.rpc('request_account_deletion'));
  await backdate('users', id, '6 days 23 hours');
  await must(
    publicClient().functions.invoke('purge', { body: { action: 'account', id }, headers: workerHeaders() }),
  );
  expect(await purgeTasks(id)).toHaveLength(1);

  expect(await must(client.rpc('cancel_account_deletion'))).toMatchObject({
    id,
    deletion_requested_at: null,
  });
  expect(await purgeTasks(id)).toEqual([]);
});

test('a purge that has begun cannot be cancelled', async () => {
  const { id } = await newRecruiter();
  // In one transaction, so that the worker cannot finish the purge in between.
  const cancelling = sql(`
    update users set deletion_requested_at = now() - interval '7 days' where id = '${id}';
    update users set deletion_requested_at = null where id = '${id}'`);
  await expect(cancelling).rejects.toMatchObject({ hint: 'purge_begun' });
});
