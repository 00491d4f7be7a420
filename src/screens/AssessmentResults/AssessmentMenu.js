import {
  mdiAccountMultiplePlus,
  mdiContentDuplicate,
  mdiEyeOutline,
  mdiFileDelimitedOutline,
  mdiLinkVariantOff,
  mdiLockOutline,
  mdiPencilOutline,
} from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { settings } from '../../config/settings';
import { useToast } from '../../context/ToastContext';
import { guestLinkFor } from '../../domain/guestLink';
import { useCloseAssessment, useRevokeSharedLink } from '../../hooks/useAssessments';
import { useGo } from '../../hooks/useGo';

const ENDINGS = {
  close: {
    title: 'Close early?',
    message: 'Nobody new can start, by link or by invite. Anyone who has started keeps their full time.',
    confirmLabel: 'Close now',
    done: 'Assessment closed',
  },
  revoke: {
    title: 'Revoke this link?',
    message:
      'The link stops working for good and you get a new one. Attempts under way and personal invites go on.',
    confirmLabel: 'Revoke link',
    done: 'Link revoked. Your new link is ready to copy.',
  },
};

export function AssessmentMenu({ assessment, onExport, onClose }) {
  const go = useGo();
  const toast = useToast();
  const mutations = { close: useCloseAssessment(), revoke: useRevokeSharedLink() };
  const [ending, setEnding] = useState(null);
  const { id: assessmentId, is_open: isOpen } = assessment;
  const hasLink = isOpen && assessment.mode !== 'invite';

  if (ending) {
    const { done, ...question } = ENDINGS[ending];
    const { mutate, isPending, error } = mutations[ending];
    const onSuccess = () => {
      toast(done);
      onClose();
    };
    return (
      <ConfirmSheet
        {...question}
        busy={isPending}
        error={error}
        onConfirm={() => mutate(assessmentId, { onSuccess })}
        onClose={onClose}
      />
    );
  }

  const open =
    (screen, params = { assessmentId }) =>
    () =>
      go.to(screen, params);
  return (
    <Sheet title="This assessment" onClose={onClose}>
      <ActionList
        onChosen={onClose}
        actions={[
          { icon: mdiAccountMultiplePlus, title: 'Personal invites', onPress: open('AssessmentInvites') },
          { icon: mdiEyeOutline, title: 'Preview as a guest', onPress: open('AssessmentPreview') },
          { icon: mdiPencilOutline, title: 'Edit', onPress: open('AssessmentWizard') },
          {
            icon: mdiContentDuplicate,
            title: 'Duplicate',
            onPress: open('AssessmentWizard', { copyOf: assessmentId }),
          },
          onExport && { icon: mdiFileDelimitedOutline, title: 'Export results as CSV', onPress: onExport },
        ]}
      />
      {isOpen && (
        <ActionList
          actions={[
            hasLink && {
              icon: mdiLinkVariantOff,
              tone: 'bad',
              title: 'Revoke the link',
              onPress: () => setEnding('revoke'),
            },
            { icon: mdiLockOutline, tone: 'bad', title: 'Close early', onPress: () => setEnding('close') },
          ]}
        />
      )}
      {hasLink && (
        <Text variant="small" center selectable>
          {guestLinkFor(settings.webOrigin, assessment.token)}
        </Text>
      )}
    </Sheet>
  );
}
