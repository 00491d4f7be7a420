import { isFuture } from 'date-fns/isFuture';
import { InvitationList } from '../../components/InvitationList';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StageHistory } from '../../components/StageHistory';
import { TopBar } from '../../components/TopBar';
import { isOpenInvitation } from '../../domain/invitations';
import { slotEnd } from '../../domain/slots';
import { useGo } from '../../hooks/useGo';
import { useInvitationActions } from '../../hooks/useInvitationActions';
import { useTimeline } from '../../hooks/useOwnApplications';
import { createTimelineEvents } from './events';
import { SentFiles } from './SentFiles';
import { Standing } from './Standing';

const isComing = (slot) => slot.status === 'scheduled' && isFuture(slotEnd(slot));

function UpNext({ application }) {
  const actions = useInvitationActions();
  const invitations = application.invitations.filter(isOpenInvitation);
  const slots = application.slots.filter(isComing);
  if (invitations.length + slots.length === 0) return null;
  return (
    <Section title="Up next">
      <InvitationList invitations={invitations} slots={slots} actions={actions} />
    </Section>
  );
}

export function ApplicationTimeline({ route }) {
  const go = useGo();
  const query = useTimeline(route.params.applicationId);
  return (
    <Screen onRefresh={query.refetch} header={<TopBar title="Application" onBack={go.back} />}>
      <Loaded query={query} noun="this application" onBack={go.back}>
        {(application) => (
          <>
            <Standing application={application} />
            <UpNext application={application} />
            <Section title="Timeline">
              <StageHistory entries={createTimelineEvents(application)} />
            </Section>
            <SentFiles application={application} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
