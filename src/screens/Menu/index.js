import { mdiBriefcase, mdiCog, mdiFileSearch, mdiGift } from '@mdi/js';
import { useEffect } from 'react';
import { ActionList } from '../../components/ActionList';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { canRefer } from '../../domain/referrals';
import { useAccountQuery } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { getInitials } from '../../utils/words';

export function Menu({ navigation }) {
  const go = useGo();
  const { data: account, refetch: refetchAccount } = useAccountQuery();
  // The operator can change the plan, which decides whether Refer & Earn is listed.
  useEffect(
    () => navigation.addListener('focus', () => refetchAccount({ cancelRefetch: false })),
    [navigation, refetchAccount],
  );
  const createMenuItem = (screen, icon, title, subtitle) => ({
    icon,
    title,
    subtitle,
    label: title,
    onPress: () => go.to(screen),
  });
  return (
    <Screen header={<TopBar title="Menu" />}>
      <Block>
        <ListRow
          leading={<Disc text={getInitials(account.name)} size={64} />}
          title={account.name}
          subtitle={account.employer_name}
        />
      </Block>
      <Section title="Hiring">
        <ActionList
          actions={[
            createMenuItem('RecruiterJobs', mdiBriefcase, 'Your jobs', 'Post, edit, close and reopen'),
            createMenuItem(
              'ResumeInsights',
              mdiFileSearch,
              'Resume Insights',
              'A summary and 8 questions for any resume',
            ),
          ]}
        />
      </Section>
      <Section title="Account">
        <ActionList
          actions={[
            canRefer(account) &&
              createMenuItem('ReferEarn', mdiGift, 'Refer & Earn', 'Invite other recruiters'),
            createMenuItem('Settings', mdiCog, 'Settings', 'Your details, privacy and sign-out'),
          ]}
        />
      </Section>
    </Screen>
  );
}
