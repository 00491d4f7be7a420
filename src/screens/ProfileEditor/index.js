import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useGo } from '../../hooks/useGo';
import { useProfile } from '../../hooks/useProfile';
import { ProfileForm } from './ProfileForm';

export function ProfileEditor() {
  const go = useGo();
  const query = useProfile();
  const draft = useFormDraft('profile');
  const header = <TopBar title="Edit profile" onBack={go.back} />;
  if (query.data && draft.stored !== undefined) {
    return <ProfileForm header={header} profile={query.data} draft={draft} />;
  }
  return (
    <Screen header={header}>
      <ReadStatus query={query} />
    </Screen>
  );
}
