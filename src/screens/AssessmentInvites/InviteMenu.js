import {
  mdiContentCopy,
  mdiEmailOutline,
  mdiEmailSyncOutline,
  mdiLinkVariantOff,
  mdiTextBoxCheckOutline,
  mdiTimerPlusOutline,
} from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InviteAgainSheet } from '../../components/InviteAgainSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { settings } from '../../config/settings';
import { guestLinkFor } from '../../domain/guestLink';
import { useInviteAgain, useRevokeInvite } from '../../hooks/useAssessmentInvites';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';
import { ExtraTimeSheet } from './ExtraTimeSheet';

export function InviteMenu({ invite, onMessage, onClose }) {
  const go = useGo();
  const { copy } = useShare();
  const revoking = useRevokeInvite();
  const invitingAgain = useInviteAgain();
  const [asking, setAsking] = useState(null);
  const name = invite.name ?? invite.email;
  const link = guestLinkFor(settings.webOrigin, invite.token);
  const isUnused = invite.status === 'sent';
  const isLive = isUnused || invite.status === 'started';

  if (asking === 'extraTime') return <ExtraTimeSheet invite={invite} name={name} onClose={onClose} />;
  if (asking === 'again') {
    return (
      <InviteAgainSheet
        inviteId={invite.id}
        name={name}
        inviting={invitingAgain}
        onInvited={onMessage}
        onClose={onClose}
      />
    );
  }
  if (asking === 'revoke') {
    return (
      <ConfirmSheet
        title="Revoke this invite?"
        message={`The link for ${name} stops working. You can invite them again later.`}
        confirmLabel="Revoke invite"
        busy={revoking.isPending}
        error={revoking.error}
        onConfirm={() => revoking.mutate(invite.id, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }

  const closeThen = (act) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <ActionList
        actions={[
          invite.attempt_id && {
            icon: mdiTextBoxCheckOutline,
            title: 'See their answers',
            onPress: closeThen(() => go.to('AttemptDetail', { attemptId: invite.attempt_id })),
          },
          isLive && { icon: mdiEmailOutline, title: 'Send the link', onPress: () => onMessage(invite) },
          isLive && {
            icon: mdiContentCopy,
            title: 'Copy link',
            onPress: closeThen(() => copy(link, 'Link copied')),
          },
          isUnused && {
            icon: mdiTimerPlusOutline,
            title: 'Give extra time',
            onPress: () => setAsking('extraTime'),
          },
          !isLive && { icon: mdiEmailSyncOutline, title: 'Invite again', onPress: () => setAsking('again') },
          isUnused && {
            icon: mdiLinkVariantOff,
            tone: 'bad',
            title: 'Revoke',
            onPress: () => setAsking('revoke'),
          },
        ]}
      />
      {isLive && (
        <Text variant="small" center selectable>
          {link}
        </Text>
      )}
    </Sheet>
  );
}
