import { publicClient, workerHeaders } from '../../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../../dev/testing/accounts.js';
import { invoke, must } from '../../../dev/testing/calls.js';
import { sql } from '../../../dev/testing/database.js';
import { callGuest, lateRows, startGuest } from '../../../dev/testing/guests.js';
import { newHiringRound } from '../../../dev/testing/hiringRound.js';
import { newJob } from '../../../dev/testing/jobs.js';
import { functionNames } from '../../../scripts/support/edgeFunctions.js';
import { actionRules } from './actionRules.js';
import { bucketRules, closedTables, ownedTables } from './dataRules.js';
import { ownerOnlyFunctions, selfServiceFunctions, serverOnlyFunctions } from './sqlRules.js';

// Everything is listed from the catalogue, so a new table, function, bucket or action with no rule fails here.

const DENIED = [401, 403, 404];

let round;
let clients;
let otherGuest;

beforeAll(async () => {
  const [made, otherCandidate, otherRecruiter] = await Promise.all([
    newHiringRound(),
    newCandidate(),
    newRecruiter(),
  ]);
  const [[video], [late]] = await Promise.all([
    sql('select id from video_responses where media_key = $1', [made.candidate.introVideoKey]),
    lateRows(made.guest.attemptId),
  ]);
  round = {
    ...made,
    videoId: video.id,
    lateAnswerId: late.id,
    draftJob: await newJob(made.recruiter, { status: 'draft' }),
  };
  otherGuest = await startGuest(round.assessment.token, { name: 'Another Guest' });
  clients = {
    // A guest has no sign-in, so outside the guest function any guest is this caller.
    anonymous: publicClient(),
    candidate: round.candidate.client,
    recruiter: round.recruiter.client,
    'another candidate': otherCandidate.client,
    'another recruiter': otherRecruiter.client,
  };
});

const listed = async (query) => (await sql(query)).map(({ name }) => name).sort();
const rolesIn = (roles) => roles.split(' ').filter(Boolean);
const everyoneIn = (roles) => [...rolesIn(roles), ...rolesIn(roles).map((role) => `another ${role}`)];

/** A refusal of the input or of the row's state still shows that the caller got past the guard. */
const getsPast = (call) =>
  call.then(
    (reply) => reply !== false,
    (error) => {
      if (!(error.status < 500) || /^PGRST2/.test(error.code)) throw error;
      return !DENIED.includes(error.status);
    },
  );

async function expectOnly(expected, subject, attempt) {
  const allowed = [];
  for (const [who, client] of Object.entries(clients).reverse()) {
    if (await getsPast(attempt(client, who))) allowed.unshift(who);
  }
  expect({ subject, allowed }).toEqual({ subject, allowed: expected });
}

function expectNothingPrivate(reply) {
  const { candidate, guest, application, slotId, guestInvite } = round;
  const secrets = [
    candidate.name,
    candidate.id,
    guest.name,
    guestInvite.token,
    application.id,
    slotId,
    round.assessment.id,
  ];
  expect(JSON.stringify(reply ?? null)).not.toMatch(new RegExp(secrets.join('|')));
}

const touchesRows = async (call) => (await must(call)).length > 0;

test('tables', async () => {
  const owned = ownedTables(round);
  const tables = `select schemaname || '.' || tablename as name, rowsecurity from pg_tables where schemaname in ('public', 'private')`;
  const reachableBy = (role) =>
    listed(`
      select relnamespace::regnamespace || '.' || relname as name from pg_class
      where relnamespace::regnamespace::text in ('public', 'private') and relkind in ('r', 'v', 'm', 'p')
        and (has_any_column_privilege('${role}', oid, 'select, insert, update')
          or has_table_privilege('${role}', oid, 'delete, truncate'))`);
  expect(await listed(tables)).toEqual([...Object.keys(owned), ...closedTables].sort());
  expect(await listed(`${tables} and not rowsecurity`)).toEqual([]);
  expect(await reachableBy('anon')).toEqual([]);
  expect(await reachableBy('authenticated')).toEqual(Object.keys(owned).sort());

  const tableOf = (client, name) => client.from(name.replace('public.', ''));
  for (const name of closedTables.filter((table) => table.startsWith('public.'))) {
    await expectOnly([], name, (client) => must(tableOf(client, name).select().limit(1)));
  }
  for (const [name, [owner, row, change]] of Object.entries(owned)) {
    await expectOnly([owner], `reading ${name}`, (client) =>
      touchesRows(tableOf(client, name).select().match(row)),
    );
    await expectOnly([owner], `changing ${name}`, (client) =>
      touchesRows(tableOf(client, name).update(change).match(row).select()),
    );
    await expectOnly([], `deleting from ${name}`, (client) =>
      touchesRows(tableOf(client, name).delete().match(row).select()),
    );
  }
});

test('buckets', async () => {
  const rules = bucketRules(round);
  expect(await listed('select id as name from storage.buckets')).toEqual(Object.keys(rules).sort());
  expect(await listed('select id as name from storage.buckets where public')).toEqual([]);

  for (const [bucket, [readers, folder]] of Object.entries(rules)) {
    const [{ name, metadata }] = await sql(
      'select * from storage.objects where bucket_id = $1 and starts_with(name, $2)',
      [bucket, folder],
    );
    const expectFiles = (allowed, verb, call) =>
      expectOnly(allowed, `${verb} ${bucket}`, async (client) => {
        const { data } = await call(client.storage.from(bucket));
        return Boolean(data) && data.length !== 0;
      });
    const write = (files, key, upsert) =>
      files.upload(key, 'changed', { upsert, contentType: metadata.mimetype });
    await expectFiles(rolesIn(readers), 'downloading from', (files) => files.download(name));
    await expectFiles(rolesIn(readers), 'signing a link to', (files) => files.createSignedUrl(name, 60));
    await expectFiles(readers.includes('candidate') ? ['candidate'] : [], 'adding to', (files) =>
      write(files, name.replace(/[^/.]+(?=\.|$)/, crypto.randomUUID()), false),
    );
    await expectFiles([], 'replacing in', (files) => write(files, name, true));
    await expectFiles([], 'removing from', (files) => files.remove([name]));
  }
});

const actionChecks = {
  async link(_name, input) {
    expectNothingPrivate(await callGuest({ ...input, token: round.assessment.token }));
    expect(await getsPast(callGuest({ ...input, token: '0'.repeat(32) }))).toBe(false);
  },
  async taker(_name, { action, ...input }, file) {
    const callWith = (swapped) => round.guest.call(action, { ...input, ...swapped }, file);
    const refusal = { code: expect.stringMatching(/^(unknown_attempt|already_submitted)$/) };
    await expect(callWith({ key: otherGuest.key })).rejects.toMatchObject(refusal);
    await expect(callWith({ token: otherGuest.token })).rejects.toMatchObject(refusal);
    expect(await getsPast(callWith())).toBe(true);
  },
  async worker(name, input) {
    await expectOnly([], input.action, (client) => invoke(client, name, input));
    expect(
      await getsPast(
        must(clients.anonymous.functions.invoke(name, { body: input, headers: workerHeaders() })),
      ),
    ).toBe(true);
  },
  owner: (name, input) => expectOnly(['recruiter'], input.action, (client) => invoke(client, name, input)),
  candidate: (name, input) =>
    expectOnly(everyoneIn('candidate'), input.action, (client) => invoke(client, name, input)),
  recruiter: (name, input) =>
    expectOnly(everyoneIn('recruiter'), input.action, (client) => invoke(client, name, input)),
};

test('Edge Functions', async () => {
  const rules = actionRules(round);
  expect(functionNames()).toEqual(Object.keys(rules));

  for (const [name, actions] of Object.entries(rules)) {
    const { message } = await invoke(clients.anonymous, name, {}).catch((refusal) => refusal);
    expect(message.split(': ')[1].split(', ').sort()).toEqual(Object.keys(actions).sort());
    for (const [action, [who, input, file]] of Object.entries(actions)) {
      await actionChecks[who](name, { action, ...input }, file);
    }
  }
});

test('SQL functions', async () => {
  const selfService = selfServiceFunctions(round);
  const ownerOnly = ownerOnlyFunctions(round);
  const forClients = [...Object.keys(selfService), ...Object.keys(ownerOnly)].sort();
  // A leading underscore marks a function of the local platform's own.
  const functions = `select proname as name from pg_proc where pronamespace = 'public'::regnamespace`;
  expect(await listed(`${functions} and not starts_with(proname, '_')`)).toEqual(
    [...forClients, ...serverOnlyFunctions].sort(),
  );
  expect(await listed(`${functions} and has_function_privilege('authenticated', oid, 'execute')`)).toEqual(
    forClients,
  );
  expect(await listed(`${functions} and has_function_privilege('anon', oid, 'execute')`)).toEqual([]);

  await expectOnly(
    [],
    'the private schema',
    async (client) => !(await client.schema('private').rpc('fold', { value: '' })).error,
  );
  for (const [name, [roles, args]] of Object.entries(selfService)) {
    await expectOnly(everyoneIn(roles), name, async (client, who) => {
      const reply = await must(client.rpc(name, args));
      if (who.startsWith('another')) expectNothingPrivate(reply);
    });
  }
  for (const [name, [owner, args]] of Object.entries(ownerOnly)) {
    await expectOnly([owner], name, (client) => must(client.rpc(name, args)));
  }
});
