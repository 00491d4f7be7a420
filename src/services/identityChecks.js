import { callSql } from './client';

export const readIdentityCheck = (attemptId) => callSql('read_identity_check', { p_attempt_id: attemptId });

export const decideIdentity = (attemptId, isSamePerson) =>
  callSql('decide_identity', { p_attempt_id: attemptId, p_is_same_person: isSamePerson });
