import { callSql, dataOf, supabase } from './client';

/** The signed-in person's account, or null before first use. */
export const readAccount = (userId) => dataOf(supabase.from('users').select().eq('id', userId).maybeSingle());

export const openAccount = ({ role, name, employerName }) =>
  callSql('open_account', { p_role: role, p_name: name, p_employer_name: employerName });
