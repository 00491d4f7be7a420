import { callSql } from './client';

export const readDay = (from, to) => callSql('calendar_day', { p_from: from, p_to: to });

export const readBusyDays = (midnights) => callSql('calendar_busy_days', { p_midnights: midnights });

export const readSlot = (id) => callSql('read_slot', { p_id: id });

export const readSlotApplicant = (id) => callSql('slot_applicant', { p_application_id: id });

export const readClashes = ({ id, startsAt, durationMin }) =>
  callSql('slot_clashes', { p_id: id, p_starts_at: startsAt, p_duration_min: durationMin });

export const saveSlot = (slot) =>
  callSql('save_slot', {
    p_id: slot.id,
    p_application_id: slot.applicationId,
    p_type: slot.type,
    p_starts_at: slot.startsAt,
    p_duration_min: slot.durationMin,
    p_place: slot.place,
    p_notes: slot.notes,
    p_despite_clash: slot.despiteClash,
  });

export const endSlot = ({ id, status }) => callSql('end_slot', { p_id: id, p_status: status });
