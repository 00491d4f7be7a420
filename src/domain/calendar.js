import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { slotEnd } from './slots';

// Every day here is a day in the viewer's zone, so one may last 23 or 25 hours.

const HOUR_MS = 3_600_000;
const WORKING_HOURS = { first: 8, last: 18 };

/** A day as it is written in a link. */
export const dayKey = (day) => lightFormat(day, 'yyyy-MM-dd');

/** The start of the day that `key` names, or of today when it names none. */
export function dayFrom(key = '') {
  const named = parseISO(key);
  return startOfDay(isValid(named) ? named : Date.now());
}

export const dayAfter = (day) => startOfDay(addDays(day, 1));

/** Where each day of the month begins, and where the last one ends. */
export const midnightsOfMonth = (day) =>
  eachDayOfInterval({ start: startOfMonth(day), end: new Date(day.getFullYear(), day.getMonth() + 1) });

/** The month as weeks from Monday, with null for the days of other months. */
export function weeksOfMonth(day) {
  const days = midnightsOfMonth(day).slice(0, -1);
  const lead = getISODay(days[0]) - 1;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - lead] ?? null),
  );
}

const overlaps = (slot, from, to) => new Date(slot.startsAt) < to && slotEnd(slot) > from;

export const hasClash = (slot, slots) =>
  slots.some(
    (other) =>
      other.id !== slot.id &&
      [slot, other].every(({ status }) => status === 'scheduled') &&
      overlaps(other, new Date(slot.startsAt), slotEnd(slot)),
  );

/** The working hours of a day, widened to take in its slots. Each has those that start in it. */
export function hoursOfDay(day, slots) {
  const hours = [];
  for (let from = day.getTime(); from < dayAfter(day); from += HOUR_MS) {
    const during = slots.filter((slot) => overlaps(slot, from, from + HOUR_MS));
    hours.push({
      start: new Date(from),
      slots: during.filter(({ startsAt }) => new Date(startsAt) >= from),
      isFree: during.every(({ status }) => status === 'cancelled'),
    });
  }
  const isWanted = ({ start, slots: starting }) =>
    starting.length || (start.getHours() >= WORKING_HOURS.first && start.getHours() <= WORKING_HOURS.last);
  return hours.slice(hours.findIndex(isWanted), hours.findLastIndex(isWanted) + 1);
}
