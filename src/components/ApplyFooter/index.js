import { mdiCheckCircle, mdiCloudUpload, mdiFileAlertOutline, mdiLockOutline } from '@mdi/js';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** Takes what useApply returns. */
export function ApplyFooter({ state, busy, error, isResumeMissing, onApply, onAddResume, onView, onRetry }) {
  switch (state) {
    case 'open':
      return (
        <>
          <ErrorNotice error={error} />
          {isResumeMissing ? (
            <Notice
              tinted
              icon={mdiFileAlertOutline}
              title="No resume yet"
              message="It cannot be added after you apply."
              action={{ label: 'Add', spokenLabel: 'Add a resume', onPress: onAddResume }}
            />
          ) : (
            <Text variant="small" center>
              Sends your profile, resume and intro video
            </Text>
          )}
          <Button label="Apply" busy={busy} onPress={onApply} />
        </>
      );
    case 'queued':
      if (error)
        return <ErrorNotice error={error} message="Your application was not sent" onRetry={onRetry} />;
      return (
        <Notice
          icon={mdiCloudUpload}
          tone="info"
          title="Uploading…"
          message="Your application is sent as soon as your video arrives."
        />
      );
    case 'applied':
      return (
        <Notice
          icon={mdiCheckCircle}
          tone="good"
          title="Already applied"
          action={{ label: 'View', spokenLabel: 'View application', onPress: onView }}
        />
      );
    case 'closed':
      return <Notice icon={mdiLockOutline} title="This job is no longer taking applications." />;
    default:
      return null;
  }
}
