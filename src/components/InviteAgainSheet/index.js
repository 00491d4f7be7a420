import { ConfirmSheet } from '../ConfirmSheet';

/** `inviting` is what useInviteAgain returns. `onInvited` gets the new invite. */
export function InviteAgainSheet({ inviteId, name, inviting, onInvited, onClose }) {
  return (
    <ConfirmSheet
      title="Invite again?"
      message={`${name} gets a new link and a fresh attempt. Any earlier result stays.`}
      confirmLabel="Make a new link"
      kind="main"
      busy={inviting.isPending}
      error={inviting.error}
      onConfirm={() => inviting.mutate(inviteId, { onSuccess: onInvited })}
      onClose={onClose}
    />
  );
}
