import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { publicClient } from '../../dev/localSupabase.js';
import { newCandidate, newLogin, newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';

// An empty URL holds the commands to the local project, whatever .env says.
const operate = (script, ...args) =>
  promisify(execFile)('node', [`scripts/${script}.js`, ...args], {
    env: { ...process.env, EXPO_PUBLIC_SUPABASE_URL: '' },
  });

async function newcomer(login = newLogin()) {
  const client = publicClient();
  await must(client.auth.signUp(login));
  const details = { p_role: 'recruiter', p_name: 'Noor Aziz', p_employer_name: 'Oak & Field' };
  return {
    ...login,
    join: (code) => must(client.rpc('open_account', { ...details, p_referral_code: code })),
  };
}

const referralsOf = async ({ client }) =>
  (await must(client.rpc('read_referrals'))).referrals.map((row) => [row.referred_email, row.status]);

test.each([
  { role: 'recruiter' },
  { plan_type: 'pro' },
  { company_id: 'acme' },
  { email: 'a@example.test' },
  { referral_code: 'MINE' },
])('nobody can set their own %j', async (change) => {
  const { id, client } = await newCandidate();
  await expect(must(client.from('users').update(change).eq('id', id))).rejects.toMatchObject({ status: 403 });
});

test('going through first use again changes nothing', async () => {
  const { client } = await newCandidate();
  const again = client.rpc('open_account', { p_role: 'recruiter', p_name: 'Other', p_employer_name: 'Acme' });
  expect(await must(again)).toMatchObject({ role: 'candidate', name: 'Amara Okafor', plan_type: 'free' });
});

test('a referral goes from invited to joined to rewarded, and counts once', async () => {
  const [referrer, rival, person] = await Promise.all([newRecruiter(), newRecruiter(), newcomer()]);
  await must(referrer.client.rpc('invite_referral', { p_email: ` ${person.email.toUpperCase()}` }));
  expect(await referralsOf(referrer)).toEqual([[person.email, 'invited']]);
  await expect(operate('rewardReferral', person.email)).rejects.toThrow('has not joined');

  await expect(person.join('NOSUCH')).rejects.toMatchObject({ code: 'unknown_code' });
  await person.join(referrer.referral_code.toLowerCase().replace(/.{4}/, ' $& - '));
  await person.join(rival.referral_code);
  expect(await referralsOf(referrer)).toEqual([[person.email, 'joined']]);
  expect(await referralsOf(rival)).toEqual([]);

  await operate('rewardReferral', person.email);
  expect(await referralsOf(referrer)).toEqual([[person.email, 'rewarded']]);
});

test('nobody refers themselves', async () => {
  const { email, client, referral_code: code } = await newRecruiter();
  await expect(must(client.rpc('invite_referral', { p_email: email }))).rejects.toMatchObject({
    code: 'own_address',
  });
  const alias = await newcomer({ ...newLogin(), email: email.replace('@', '+again@') });
  await expect(alias.join(`https://foothold.example.test/r/${code}?utm_source=mail`)).rejects.toMatchObject({
    code: 'own_code',
  });
});

test("once the operator sets a company plan, Refer & Earn's data and code are refused", async () => {
  const [member, person] = await Promise.all([newRecruiter(), newcomer()]);
  await expect(operate('setPlan', member.email, 'company')).rejects.toThrow('Usage');
  await operate('setPlan', member.email.toUpperCase(), 'Company', 'acme');

  const refusal = { code: 'company_plan', status: 403 };
  await expect(referralsOf(member)).rejects.toMatchObject(refusal);
  await expect(must(member.client.rpc('invite_referral', { p_email: person.email }))).rejects.toMatchObject(
    refusal,
  );
  await expect(person.join(member.referral_code)).rejects.toMatchObject({ code: 'unknown_code' });
});
