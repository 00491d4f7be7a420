import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { countOf } from './words';

/** "Today", "Yesterday", "2 days ago", "1 week ago", "3 months ago" */
export function formatAgo(moment) {
  const days = differenceInCalendarDays(Date.now(), moment);
  if (days < 2) return days < 1 ? 'Today' : 'Yesterday';
  if (days < 7) return `${days} days ago`;
  return `${days < 60 ? countOf(Math.floor(days / 7), 'week') : countOf(Math.floor(days / 30), 'month')} ago`;
}
