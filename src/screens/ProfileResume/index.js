import { mdiCog } from '@mdi/js';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { useProfile } from '../../hooks/useProfile';
import { getInitials } from '../../utils/words';
import { AboutYou } from './AboutYou';
import { IntroVideo } from './IntroVideo';
import { Resume } from './Resume';

export function ProfileResume() {
  const go = useGo();
  const { name } = useAccount();
  const query = useProfile();
  const settings = { icon: mdiCog, label: 'Settings', onPress: () => go.to('Settings') };
  return (
    <Screen header={<TopBar title="Profile" action={settings} />}>
      <Column center gap="sm">
        <Disc text={getInitials(name)} size={72} />
        <Text variant="question" center>
          {name}
        </Text>
        {query.data?.headline ? (
          <Text tone="muted" center>
            {query.data.headline}
          </Text>
        ) : null}
      </Column>
      <Loaded query={query} noun="your profile">
        {(profile) => (
          <>
            <Resume profile={profile} />
            <IntroVideo profile={profile} />
            <AboutYou profile={profile} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
