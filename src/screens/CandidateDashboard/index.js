import { mdiCog } from '@mdi/js';
import { Empty } from '../../components/Empty';
import { InvitationList } from '../../components/InvitationList';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { WaitingUploads } from '../../components/WaitingUploads';
import { useUploads } from '../../context/UploadsContext';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { useInvitationActions } from '../../hooks/useInvitationActions';
import { useCandidateDashboard } from '../../hooks/useOwnApplications';
import { useProfile } from '../../hooks/useProfile';
import { getFirstName } from '../../utils/words';
import { ResumePrompt } from './ResumePrompt';
import { StageCounts } from './StageCounts';

export function CandidateDashboard() {
  const go = useGo();
  const { name } = useAccount();
  const query = useCandidateDashboard();
  const profile = useProfile().data;
  const uploads = useUploads();
  const actions = useInvitationActions();
  return (
    <Screen
      onRefresh={query.refetch}
      header={<TopBar action={{ icon: mdiCog, label: 'Settings', onPress: () => go.to('Settings') }} />}
    >
      <Text variant="title">{`Hello, ${getFirstName(name)}`}</Text>
      <Loaded query={query} noun="your dashboard">
        {({ counts, invitations, slots }) => (
          <>
            <StageCounts counts={counts} />
            <WaitingUploads uploads={uploads} />
            <Section title="Invitations">
              <InvitationList invitations={invitations} slots={slots} actions={actions} />
              {invitations.length + slots.length === 0 && (
                <Empty
                  message="No invitations yet. Browse jobs."
                  action={{ label: 'Browse jobs', onPress: () => go.to('JobSearch') }}
                />
              )}
            </Section>
            {profile && <ResumePrompt profile={profile} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
