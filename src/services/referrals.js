import { callSql } from './client';

export const readReferrals = () => callSql('read_referrals');

export const inviteReferral = (email) => callSql('invite_referral', { p_email: email });
