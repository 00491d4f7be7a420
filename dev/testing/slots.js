import { randomUUID } from 'node:crypto';
import { must } from './calls.js';

const DAY_MS = 86_400_000;

/** Schedules an interview, by default live and a day from now, or reschedules the one with `id`. */
export const newSlot = (recruiter, applicationId, slot = {}) =>
  must(
    recruiter.client.rpc('save_slot', {
      p_id: slot.id ?? randomUUID(),
      p_application_id: applicationId,
      p_type: slot.type ?? 'live',
      p_starts_at: slot.startsAt ?? new Date(Date.now() + DAY_MS),
      p_duration_min: slot.durationMin ?? 45,
      p_place: slot.place ?? 'https://meet.example.com/northwind',
      p_notes: slot.notes ?? '',
      p_despite_clash: slot.despiteClash ?? true,
    }),
  );
