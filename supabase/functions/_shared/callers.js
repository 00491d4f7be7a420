import { createHash, timingSafeEqual } from 'node:crypto';
import { AppError } from './rules/appError.js';
import { WORKER_SECRET_HEADER } from './rules/transport.js';
import { dataOf, service } from './supabase.js';

const digest = (text) => createHash('sha256').update(text).digest();

async function verifiedUserId(request) {
  const jwt = request.headers.get('authorization')?.replace(/^Bearer /i, '');
  const { data, error } = await service.auth.getUser(jwt);
  if (data.user) return data.user.id;
  if (error.status >= 400 && error.status < 429) throw new AppError('signed_out', 'Sign in to do this.', 401);
  throw error;
}

const accountWith = (roles) => async (request) => {
  const id = await verifiedUserId(request);
  const user = await dataOf(service.from('users').select().eq('id', id).maybeSingle());
  if (!roles.includes(user?.role) || user.deletion_requested_at) {
    throw new AppError('wrong_role', `Only a ${roles.join(' or ')} can do this.`, 403);
  }
  return user;
};

/** Who may call an action. Each check returns the caller's account, if they have one, or throws. */
export const callers = {
  // A guest's link token and attempt key are checked in SQL, in the transaction that uses them.
  guest: () => null,
  candidate: accountWith(['candidate']),
  recruiter: accountWith(['recruiter']),
  user: accountWith(['candidate', 'recruiter']),
  worker(request) {
    const secret = Deno.env.get('WORKER_SECRET');
    const given = request.headers.get(WORKER_SECRET_HEADER) ?? '';
    if (!secret || !timingSafeEqual(digest(secret), digest(given))) {
      throw new AppError('not_worker', 'The worker secret is missing or wrong.', 401);
    }
    return null;
  },
};
