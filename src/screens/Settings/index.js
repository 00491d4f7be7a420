import { mdiAccountGroup, mdiLogout, mdiPencil, mdiShieldLock, mdiTrashCan } from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { ListBlock } from '../../components/ListBlock';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { DeletionSheet } from './DeletionSheet';
import { DetailsSheet } from './DetailsSheet';
import { SignOutSheet } from './SignOutSheet';

const PLANS = { free: 'Free', pro: 'Pro', company: 'Company' };
const SHEETS = { details: DetailsSheet, signOut: SignOutSheet, deletion: DeletionSheet };

export function Settings() {
  const go = useGo();
  const account = useAccount();
  const [sheet, openSheet] = useState(null);
  const isRecruiter = account.role === 'recruiter';
  const OpenSheet = SHEETS[sheet];
  return (
    <Screen header={<TopBar title="Settings" onBack={go.back} />}>
      <Section
        title="Account"
        aside={
          <Chip
            label="Edit"
            spokenLabel="Edit your details"
            tone="info"
            icon={mdiPencil}
            onPress={() => openSheet('details')}
          />
        }
      >
        <ListBlock>
          <Fact label="Name" value={account.name} />
          <Fact label="E-mail" value={account.email} />
          <Fact label="Role" value={isRecruiter ? 'Recruiter' : 'Job seeker'} />
          {isRecruiter && <Fact label="Employer" value={account.employer_name} />}
          {isRecruiter && <Fact label="Plan" value={PLANS[account.plan_type]} />}
        </ListBlock>
        {isRecruiter && (
          <Notice
            icon={mdiAccountGroup}
            title="Team management is on the website"
            message="Logins for your team cannot be managed in this app."
          />
        )}
        <ActionList actions={[{ icon: mdiLogout, title: 'Sign out', onPress: () => openSheet('signOut') }]} />
      </Section>
      <Section title="Your data">
        <ActionList
          actions={[
            { icon: mdiShieldLock, title: 'How your data is used', onPress: () => go.to('Privacy') },
            { icon: mdiTrashCan, title: 'Delete my data', tone: 'bad', onPress: () => openSheet('deletion') },
          ]}
        />
      </Section>
      {OpenSheet && <OpenSheet account={account} onClose={() => openSheet(null)} />}
    </Screen>
  );
}
