import { mdiArrowLeft, mdiArrowRight, mdiClose } from '@mdi/js';
import { useState } from 'react';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Disc } from '../../components/Disc';
import { STAGES } from '../../domain/stages';
import { getFirstName } from '../../utils/words';

const MEANINGS = {
  Pending: 'Not looked at yet',
  Reviewed: 'You have looked at their application',
  Interviewing: 'Asks for a recorded video interview',
  Assessment: 'Sends an assessment that you choose',
  Hired: 'The job is theirs. Withdraws their open invitations',
  Rejected: 'Cancels their open invitations and scheduled interviews',
};
const STAGES_WITH_AN_INVITATION = ['Interviewing', 'Assessment'];

export function StageSheet({ applicant, saving, onMove, onContinue, onClose }) {
  const { name, stage, moves } = applicant;
  const [chosen, choose] = useState(moves[0]);
  const isBack = (to) => STAGES.indexOf(to) < STAGES.indexOf(stage);
  const hasNextStep = STAGES_WITH_AN_INVITATION.includes(chosen);

  function discFor(to) {
    if (to === 'Rejected') return <Disc plain icon={mdiClose} />;
    return isBack(to) ? <Disc plain icon={mdiArrowLeft} /> : <Disc icon={mdiArrowRight} />;
  }

  return (
    <ConfirmSheet
      title="Move stage"
      message={`${getFirstName(name)} is at ${stage}, and sees the new stage at once.`}
      confirmLabel={hasNextStep ? 'Continue' : `Move to ${chosen}`}
      kind={chosen === 'Rejected' ? 'danger' : 'main'}
      busy={saving.isPending}
      error={saving.error}
      onConfirm={() => (hasNextStep ? onContinue(chosen) : onMove(chosen))}
      onClose={onClose}
    >
      <Column gap="sm" role="radiogroup" aria-label="New stage">
        {moves.map((to) => (
          <Choice
            key={to}
            leading={discFor(to)}
            title={isBack(to) ? `Back to ${to}` : to}
            subtitle={MEANINGS[to]}
            selected={to === chosen}
            onPress={() => choose(to)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
