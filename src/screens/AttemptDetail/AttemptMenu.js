import { mdiAccountOutline, mdiChartBar, mdiEmailSyncOutline } from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { InviteAgainSheet } from '../../components/InviteAgainSheet';
import { MessageSheet } from '../../components/MessageSheet';
import { Sheet } from '../../components/Sheet';
import { useInviteAgain, useInviteMessage } from '../../hooks/useAssessmentInvites';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';

export function AttemptMenu({ attempt, onClose }) {
  const go = useGo();
  const sharing = useShare();
  const inviting = useInviteAgain();
  const messageFor = useInviteMessage(attempt.assessment);
  const [isInvitingAgain, setInvitingAgain] = useState(false);
  const { application_id: applicationId, assessment_id: assessmentId } = attempt;

  if (inviting.data) {
    return (
      <MessageSheet
        title="Send the link"
        message={messageFor(inviting.data)}
        sharing={sharing}
        onClose={onClose}
      />
    );
  }
  if (isInvitingAgain) {
    return (
      <InviteAgainSheet
        inviteId={attempt.invite_id}
        name={attempt.name}
        inviting={inviting}
        onClose={onClose}
      />
    );
  }

  const open = (screen, params) => () => {
    onClose();
    go.to(screen, params);
  };
  return (
    <Sheet title="This attempt" onClose={onClose}>
      <ActionList
        actions={[
          { icon: mdiChartBar, title: 'All results', onPress: open('AssessmentResults', { assessmentId }) },
          applicationId && {
            icon: mdiAccountOutline,
            title: 'Their application',
            onPress: open('CandidateDetail', { applicationId }),
          },
          attempt.submitted_at && {
            icon: mdiEmailSyncOutline,
            title: 'Invite again',
            onPress: () => setInvitingAgain(true),
          },
        ]}
      />
    </Sheet>
  );
}
