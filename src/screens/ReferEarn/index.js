import { mdiContentCopy, mdiShareVariant } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { ResultCard } from '../../components/ResultCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { settings } from '../../config/settings';
import { referralMessage } from '../../domain/referrals';
import { useGo } from '../../hooks/useGo';
import { useReferrals } from '../../hooks/useReferrals';
import { useShare } from '../../hooks/useShare';
import { formatDay } from '../../utils/time';
import { InviteForm } from './InviteForm';

const STATUSES = {
  invited: { label: 'Invited' },
  joined: { label: 'Joined', tone: 'info' },
  rewarded: { label: 'Rewarded', tone: 'good' },
};

function Referrals({ code, referrals }) {
  const { copy, share } = useShare();
  const shareCode = () => share(referralMessage(settings.webOrigin, code));
  return (
    <>
      <ResultCard tag="Your code">
        <Text variant="question" center selectable style={styles.code}>
          {code}
        </Text>
        <Text variant="caption" center>
          A recruiter who joins with it counts as your referral.
        </Text>
        <Row wrap>
          <Button grow compact label="Copy" icon={mdiContentCopy} onPress={() => copy(code, 'Code copied')} />
          <Button grow compact kind="second" label="Share" icon={mdiShareVariant} onPress={shareCode} />
        </Row>
      </ResultCard>
      <Section title="Invite a recruiter">
        <InviteForm onInvited={shareCode} />
      </Section>
      <Section title="Your referrals">
        {referrals.length ? (
          <ListBlock>
            {referrals.map(({ id, referred_email: email, status, created_at: since }) => (
              <ListRow
                key={id}
                title={email}
                subtitle={`Since ${formatDay(since)}`}
                trailing={<Badge {...STATUSES[status]} />}
              />
            ))}
          </ListBlock>
        ) : (
          <Empty message="No referrals yet." action={{ label: 'Share your code', onPress: shareCode }} />
        )}
      </Section>
    </>
  );
}

export function ReferEarn() {
  const query = useReferrals();
  return (
    <Screen header={<TopBar title="Refer & Earn" onBack={useGo().back} />}>
      <Loaded query={query} noun="referrals">
        {(data) => <Referrals {...data} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 5 },
});
