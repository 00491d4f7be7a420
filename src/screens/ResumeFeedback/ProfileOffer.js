import { mdiAccountEditOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../context/ToastContext';
import { profileChanges } from '../../domain/profileOffer';
import { useSaveProfile } from '../../hooks/useProfile';

function ChangesSheet({ changes, saving, onClose }) {
  const toast = useToast();
  const [ticks, setTicks] = useState({});
  // What the person entered themselves is replaced only if they tick it.
  const isTicked = ({ column, replaces }) => ticks[column] ?? !replaces;
  const chosen = changes.filter(isTicked);

  async function fillProfile() {
    await saving.mutateAsync(Object.fromEntries(chosen.map(({ column, value }) => [column, value])));
    toast('Profile updated');
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label="Update profile"
        disabled={!chosen.length}
        busy={saving.isPending}
        onPress={() => fillProfile().catch(() => {})}
      />
    </>
  );
  return (
    <Sheet title="From your resume" busy={saving.isPending} onClose={onClose} footer={footer}>
      {changes.map((change) => (
        <Choice
          key={change.column}
          role="checkbox"
          title={change.label}
          subtitle={change.replaces ? `${change.shown}\nReplaces ${change.replaces}` : change.shown}
          selected={isTicked(change)}
          onPress={() => setTicks({ ...ticks, [change.column]: !isTicked(change) })}
        />
      ))}
    </Sheet>
  );
}

export function ProfileOffer({ profile }) {
  const saving = useSaveProfile();
  const [isOpen, setOpen] = useState(false);
  const changes = profileChanges(profile, profile.resume_feedback.profile);
  if (!changes.length) return null;
  return (
    <Section title="Your profile">
      <Notice
        icon={mdiAccountEditOutline}
        title="Fill it from this resume"
        message={changes.map(({ label }) => label).join(' · ')}
        action={{ label: 'Review', spokenLabel: 'Review profile changes', onPress: () => setOpen(true) }}
      />
      {isOpen && <ChangesSheet changes={changes} saving={saving} onClose={() => setOpen(false)} />}
    </Section>
  );
}
