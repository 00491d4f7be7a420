import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay, formatZonedClock } from '../utils/time';

export const isOpenInvitation = ({ state }) => state === 'waiting' || state === 'started';

/** Only an interview can be late: an assessment closes at its deadline. */
export const wasLate = ({ kind, submittedAt, dueAt }) =>
  kind === 'interview' && new Date(submittedAt) > new Date(dueAt);

/** A Badge's props for a due date, by the viewer's calendar. */
export function dueBadge(dueAt, now = Date.now()) {
  if (new Date(dueAt) < now) return { label: `Was due ${formatDay(dueAt)}`, tone: 'bad' };
  const days = differenceInCalendarDays(dueAt, now);
  if (days === 0) return { label: `Due today, ${formatZonedClock(dueAt)}`, tone: 'gold' };
  return days === 1 ? { label: 'Due tomorrow', tone: 'gold' } : { label: `Due ${formatDay(dueAt)}` };
}
