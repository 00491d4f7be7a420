import { mdiCalendarCheck, mdiCalendarClock, mdiCalendarRemove, mdiCheck, mdiEmailOutline } from '@mdi/js';
import { wasLate } from '../../domain/invitations';
import { dotted } from '../../utils/dotted';
import { formatMoment } from '../../utils/time';

const WORDS = {
  interview: { invited: 'Video interview requested', submitted: 'Video interview submitted' },
  assessment: { invited: 'Invited to an assessment', submitted: 'Assessment submitted' },
};
const ENDINGS = { withdrawn: 'Withdrawn', closed: 'Closed' };
const SLOTS = {
  scheduled: { title: 'Interview booked', icon: mdiCalendarClock },
  done: { title: 'Interview held', icon: mdiCalendarCheck },
  cancelled: { title: 'Interview cancelled', icon: mdiCalendarRemove },
};

function invitationEvents(invitation) {
  const { kind, title, state, invitedAt, submittedAt } = invitation;
  const { invited, submitted } = WORDS[kind];
  return [
    { title: invited, icon: mdiEmailOutline, at: invitedAt, detail: dotted(title, ENDINGS[state]) },
    {
      title: submitted,
      icon: mdiCheck,
      at: submittedAt,
      detail: dotted(title, wasLate(invitation) && 'Marked late'),
    },
  ].filter(({ at }) => at);
}

function createSlotEvent({ status, statusChangedAt, startsAt, place }) {
  const detail = dotted(`For ${formatMoment(startsAt)}`, status === 'scheduled' && place);
  return { ...SLOTS[status], at: statusChangedAt, detail };
}

/** Builds StageHistory's entries from an application's stage history, invitations and slots. */
export const createTimelineEvents = ({ history, invitations, slots }) => [
  ...history.map((entry, place) => (place === 0 ? { ...entry, title: 'Applied' } : entry)),
  ...invitations.flatMap(invitationEvents),
  ...slots.map(createSlotEvent),
];
