import { useMutation, useQueryClient } from '@tanstack/react-query';
import { dayAfter, midnightsOfMonth } from '../domain/calendar';
import {
  endSlot,
  readBusyDays,
  readClashes,
  readDay,
  readSlot,
  readSlotApplicant,
  saveSlot,
} from '../services/calendar';
import { useRead } from './useRead';

const slotKey = (id) => ['slot', id];

export const useCalendarDay = (day) =>
  useRead({ queryKey: ['calendar-day', day.getTime()], queryFn: () => readDay(day, dayAfter(day)) });

/** The numbers of the days that have an interview, in the month of `day`. */
export function useBusyDays(day) {
  const midnights = midnightsOfMonth(day);
  return useRead({ queryKey: ['busy-days', midnights[0].getTime()], queryFn: () => readBusyDays(midnights) });
}

export const useSlot = (id) =>
  useRead({ queryKey: slotKey(id), queryFn: () => readSlot(id), enabled: Boolean(id) });

export const useSlotApplicant = (id) =>
  useRead({ queryKey: ['slot-applicant', id], queryFn: () => readSlotApplicant(id), enabled: Boolean(id) });

/** The other interviews that `{ id, startsAt, durationMin }` overlaps. It waits for a duration. */
export const useClashes = (time) =>
  useRead({
    queryKey: ['slot-clashes', time],
    queryFn: () => readClashes(time),
    enabled: Boolean(time.durationMin),
    meta: { transient: true },
  }).data ?? [];

function useSlotWrite(mutationFn) {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (slot) => client.setQueryData(slotKey(slot.id), slot) });
}

export const useSaveSlot = () => useSlotWrite(saveSlot);
export const useEndSlot = () => useSlotWrite(endSlot);
