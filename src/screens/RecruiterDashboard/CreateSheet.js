import { mdiBriefcaseOutline, mdiCalendarPlus, mdiFileSearchOutline, mdiTimerOutline } from '@mdi/js';
import { ActionList } from '../../components/ActionList';
import { Sheet } from '../../components/Sheet';
import { useGo } from '../../hooks/useGo';

const CHOICES = [
  { icon: mdiBriefcaseOutline, title: 'New job', screen: 'JobEditor' },
  { icon: mdiTimerOutline, title: 'New assessment', screen: 'AssessmentWizard' },
  { icon: mdiCalendarPlus, title: 'New interview', screen: 'SlotEditor' },
  { icon: mdiFileSearchOutline, title: 'Insights on a resume', screen: 'ResumeInsights' },
];

export function CreateSheet({ onClose }) {
  const go = useGo();
  const actions = CHOICES.map(({ screen, ...row }) => ({ ...row, onPress: () => go.to(screen) }));
  return (
    <Sheet title="Create" onClose={onClose}>
      <ActionList actions={actions} onChosen={onClose} />
    </Sheet>
  );
}
