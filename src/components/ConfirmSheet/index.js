import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Asks before something that is hard to undo. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  kind = 'danger',
  busy,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={confirmLabel} kind={kind} busy={busy} onPress={onConfirm} />
      <Button label={cancelLabel} kind="quiet" disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} busy={busy} onClose={onClose} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
