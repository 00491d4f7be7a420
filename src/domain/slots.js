import { addMinutes } from 'date-fns/addMinutes';
import { formatClock, formatMoment, formatZone, formatZonedClock } from '../utils/time';
import { composeMessageBody } from './messageBody';

const WEB_LINK = /https?:\/\/[^\s<>"]*[^\s<>".,;)]/i;
const BARE_LINK = /^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+$/i;

export const slotEnd = ({ startsAt, durationMin }) => addMinutes(startsAt, durationMin);

/** "10:30–11:15 CET". Across a clock change each end has its own zone. */
export function formatSlotHours(slot) {
  const end = slotEnd(slot);
  const formatStart = formatZone(slot.startsAt) === formatZone(end) ? formatClock : formatZonedClock;
  return `${formatStart(slot.startsAt)}–${formatZonedClock(end)}`;
}

/** The web link in a slot's place, or null. No other kind of link is ever opened. */
export const meetingLink = ({ place }) =>
  WEB_LINK.exec(place)?.[0] ?? (BARE_LINK.test(place) ? `https://${place}` : null);

const OCCASIONS = {
  scheduled: { subject: 'Interview', news: 'is set for' },
  changed: { subject: 'Interview changed', news: 'has changed. It is now set for' },
  cancelled: { subject: 'Interview cancelled', news: 'is cancelled. It was set for' },
};

/** What the recruiter sends the candidate when a slot is scheduled, changed or cancelled. */
export function slotMessage(slot, recruiter) {
  const occasion = slot.status === 'scheduled' && slot.revision > 0 ? 'changed' : slot.status;
  const { subject, news } = OCCASIONS[occasion] ?? OCCASIONS.scheduled;
  const where =
    slot.type === 'live' ? `Where: ${slot.place}` : 'It is a recorded interview, so you need not travel.';
  const details = `It takes ${slot.durationMin} minutes.\n${where}\n\nIt is also under Invitations in Foothold, in your own time zone.`;
  return {
    to: slot.candidateEmail,
    subject: `${subject}: ${slot.jobTitle} at ${recruiter.employer_name}`,
    body: composeMessageBody(slot.candidateName, recruiter, [
      `Your interview for ${slot.jobTitle} ${news} ${formatMoment(slot.startsAt)}.`,
      occasion === 'cancelled' ? 'I am sorry for the change of plan.' : details,
    ]),
  };
}
