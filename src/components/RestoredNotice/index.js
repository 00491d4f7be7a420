import { mdiHistory } from '@mdi/js';
import { useState } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';

/** Says that a form holds what was left unsaved, and offers to drop that. */
export function RestoredNotice({ onDiscard }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Notice
        tinted
        icon={mdiHistory}
        title="Your unsaved changes are back"
        action={{ label: 'Discard', kind: 'raised', onPress: () => setAsking(true) }}
      />
      {isAsking && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you typed here and did not save will be gone."
          confirmLabel="Discard changes"
          cancelLabel="Keep them"
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
