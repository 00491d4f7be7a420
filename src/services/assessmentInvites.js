import { callSql } from './client';

export const listInvites = (assessmentId, search, offset) =>
  callSql('list_invites', { p_assessment_id: assessmentId, p_search: search, p_offset: offset });

export const exportInvites = (assessmentId) => callSql('export_invites', { p_assessment_id: assessmentId });

export const inviteGuests = ({ assessmentId, people }) =>
  callSql('invite_guests', { p_assessment_id: assessmentId, p_people: people });

export const inviteAgain = (inviteId) => callSql('invite_again', { p_id: inviteId });

export const setExtraTime = ({ inviteId, minutes }) =>
  callSql('set_extra_time', { p_id: inviteId, p_minutes: minutes });

export const revokeInvite = (inviteId) => callSql('revoke_invite', { p_id: inviteId });
