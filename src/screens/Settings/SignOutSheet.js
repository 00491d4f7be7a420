import { mdiCloudUpload } from '@mdi/js';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useUploads } from '../../context/UploadsContext';
import { useSignOut } from '../../hooks/useSignIn';
import { countOf } from '../../utils/words';

export function SignOutSheet({ onClose }) {
  const { waiting } = useUploads();
  const leaving = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Pages saved for offline use and unfinished forms are cleared from this device."
      confirmLabel={waiting.length ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      kind="main"
      busy={leaving.isPending}
      error={leaving.error}
      onConfirm={leaving.mutate}
      onClose={onClose}
    >
      {waiting.length > 0 && (
        <Notice
          tinted
          icon={mdiCloudUpload}
          title={`${countOf(waiting.length, 'recording is', 'recordings are')} still waiting to upload`}
          message="Nothing is sent until you sign in here again."
        />
      )}
    </ConfirmSheet>
  );
}
