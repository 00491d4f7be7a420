import { AppError } from '../domain/errors';
import { supabase } from './client';

const REFUSALS = {
  user_already_exists: 'This e-mail already has an account. Sign in instead.',
  email_address_invalid: 'Mail cannot be sent to this address. Check its spelling.',
  weak_password: 'This password is too easy to guess. Choose a longer one.',
  same_password: 'This is your current password. Choose a different one.',
  signup_disabled: 'New accounts are switched off at the moment.',
};

function asSignInError({ status, code }) {
  if (!status || status >= 500) return new AppError('offline', "Can't sign in, check your connection", 0);
  if (status === 429) return new AppError(code, 'Too many tries. Wait a minute, then try again.', status);
  return new AppError(code, REFUSALS[code] ?? 'Wrong e-mail or code', status);
}

async function authData(call) {
  const { data, error } = await call;
  if (error) throw asSignInError(error);
  return data;
}

/** Resolves to false when the project wants the address confirmed first. */
export const signUp = async (login) => Boolean((await authData(supabase.auth.signUp(login))).session);

export const signInWithPassword = (login) => authData(supabase.auth.signInWithPassword(login));

const CODES = {
  'sign-in': { type: 'email', send: (email) => supabase.auth.signInWithOtp({ email }) },
  confirm: { type: 'email', send: (email) => supabase.auth.resend({ type: 'signup', email }) },
  reset: { type: 'recovery', send: (email) => supabase.auth.resetPasswordForEmail(email) },
};

export const sendCode = (purpose, email) => authData(CODES[purpose].send(email));

export const enterCode = (purpose, email, token) =>
  authData(supabase.auth.verifyOtp({ type: CODES[purpose].type, email, token }));

export const choosePassword = (password) => authData(supabase.auth.updateUser({ password }));
