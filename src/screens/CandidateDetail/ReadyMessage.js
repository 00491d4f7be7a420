import { useState } from 'react';
import { Button } from '../../components/Button';
import { MessageSheet } from '../../components/MessageSheet';
import { settings } from '../../config/settings';
import { assessmentMessage, interviewMessage } from '../../domain/applicantMessages';
import { useAccount } from '../../hooks/useAccount';
import { useShare } from '../../hooks/useShare';

/** `about` holds an `interview` or an `invite`. */
export function ReadyMessage({ applicant, about, title, onClose }) {
  const parties = { applicant, recruiter: useAccount(), webOrigin: settings.webOrigin };
  const { interview, invite } = about;
  return (
    <MessageSheet
      title={title ?? (invite ? 'Assessment sent' : 'Interview requested')}
      message={invite ? assessmentMessage(parties, invite) : interviewMessage(parties, interview)}
      sharing={useShare()}
      onClose={onClose}
    />
  );
}

export function RemindButton({ applicant, about }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button compact kind="raised" label="Remind" onPress={() => setOpen(true)} />
      {isOpen && (
        <ReadyMessage
          title="Send a reminder"
          applicant={applicant}
          about={about}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
