import { mdiAlertCircle, mdiCloudOffOutline } from '@mdi/js';
import { Notice } from '../Notice';

/** An error's own sentence, or nothing when there is no error. */
export function ErrorNotice({ error, message, onRetry, busy }) {
  if (!error) return null;
  return (
    <Notice
      icon={error.code === 'offline' ? mdiCloudOffOutline : mdiAlertCircle}
      tone="bad"
      tinted={!onRetry}
      title={error.message}
      message={message}
      action={onRetry && { label: 'Retry', busy, onPress: onRetry }}
    />
  );
}
