import { randomUUID } from 'node:crypto';
import { publicClient } from '../localSupabase.js';
import { must } from './calls.js';

/** Signs a login in, making it first if it is new. Returns its users row, with `client` and `session`. */
export async function ensureAccount({ email, password, role, name, employerName }) {
  const client = publicClient();
  const signUp = await client.auth.signUp({ email, password });
  const session =
    signUp.data.session ?? (await must(client.auth.signInWithPassword({ email, password }))).session;
  const user = await must(
    client.rpc('open_account', { p_role: role, p_name: name, p_employer_name: employerName }),
  );
  return { ...user, password, client, session };
}

export const newLogin = () => ({ email: `${randomUUID()}@example.test`, password: randomUUID() });

export const newRecruiter = (fields) =>
  ensureAccount({
    ...newLogin(),
    role: 'recruiter',
    name: 'Rita Vance',
    employerName: 'Northwind Labs',
    ...fields,
  });

export const newCandidate = (fields) =>
  ensureAccount({ ...newLogin(), role: 'candidate', name: 'Amara Okafor', ...fields });
