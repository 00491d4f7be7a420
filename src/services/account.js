import { callSql, dataOf, supabase } from './client';

/** The signed-in person's account, or null before first use. */
export const readAccount = (userId) => dataOf(supabase.from('users').select().eq('id', userId).maybeSingle());

export const openAccount = ({ role, name, employerName, referralCode }) =>
  callSql('open_account', {
    p_role: role,
    p_name: name,
    p_employer_name: employerName,
    p_referral_code: referralCode,
  });

export function renameAccount(userId, { role, name, employerName }) {
  const names = { name, employer_name: role === 'recruiter' ? employerName : null };
  return dataOf(supabase.from('users').update(names).eq('id', userId).select().single());
}

export const requestDeletion = () => callSql('request_account_deletion');

export const cancelDeletion = () => callSql('cancel_account_deletion');
