import { SlotCard } from '../SlotCard';
import { InvitationCard } from './InvitationCard';

const momentOf = ({ dueAt, startsAt }) => new Date(dueAt ?? startsAt);

/** Assessments, video interviews and booked slots, soonest first. `actions` comes from useInvitationActions. */
export function InvitationList({ invitations, slots, actions }) {
  return [...invitations, ...slots]
    .sort((a, b) => momentOf(a) - momentOf(b))
    .map((item) =>
      item.startsAt ? (
        <SlotCard key={item.id} slot={item} actions={actions.slot} />
      ) : (
        <InvitationCard
          key={item.id}
          invitation={item}
          submission={actions.submissionOf(item)}
          onOpen={() => actions.open(item)}
        />
      ),
    );
}
