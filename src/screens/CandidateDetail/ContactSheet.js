import { mdiAccountGroup, mdiContentCopy, mdiEmailOutline } from '@mdi/js';
import { ActionList } from '../../components/ActionList';
import { Sheet } from '../../components/Sheet';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';

export function ContactSheet({ applicant, onClose }) {
  const go = useGo();
  const sharing = useShare();
  const { email, job_id: jobId, job_title: jobTitle } = applicant;
  const actions = [
    {
      icon: mdiEmailOutline,
      title: 'Write an e-mail',
      subtitle: email,
      onPress: () => sharing.mail({ to: email, subject: `Your application: ${jobTitle}`, body: '' }),
    },
    { icon: mdiContentCopy, title: 'Copy the address', onPress: () => sharing.copy(email, 'Address copied') },
    {
      icon: mdiAccountGroup,
      title: 'All applicants for this job',
      onPress: () => go.to('CandidatePool', { jobId }),
    },
  ];
  return (
    <Sheet title="Get in touch" onClose={onClose}>
      <ActionList actions={actions} onChosen={onClose} />
    </Sheet>
  );
}
