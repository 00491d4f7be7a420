import { mdiShieldCheck, mdiTimerOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { Empty } from '../../components/Empty';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LinkButton } from '../../components/LinkButton';
import { ReadStatus } from '../../components/ReadStatus';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAssessmentsToSend } from '../../hooks/useApplicant';
import { useGo } from '../../hooks/useGo';
import { dotted } from '../../utils/dotted';
import { countOf } from '../../utils/words';
import { isStandingInvite } from './progress';

const INVITE_NOTES = { sent: 'Already invited', started: 'In progress', submitted: 'Already taken' };

const detailsOf = (assessment) =>
  dotted(
    !assessment.is_for_job && `For ${assessment.job_title}`,
    countOf(assessment.question_count, 'question'),
    `${assessment.time_limit_min}\u00a0min`,
    assessment.mode === 'verified' && 'with a face check',
  );

// One that they have begun cannot be sent again, but a move may rest on it, even after it has closed.
function choicesFrom(assessments, invites, isMove) {
  const held = invites
    .filter((invite) => isStandingInvite(invite) && INVITE_NOTES[invite.status])
    .filter(
      (invite, place, all) =>
        all.findIndex((other) => other.assessment_id === invite.assessment_id) === place,
    )
    .map((invite) => ({ ...invite, id: invite.assessment_id, details: INVITE_NOTES[invite.status] }));
  const others = assessments
    .filter((assessment) => !held.some(({ id }) => id === assessment.id))
    .map((assessment) => ({ ...assessment, details: detailsOf(assessment) }));
  return [...held.filter(({ status }) => isMove || status === 'sent'), ...others];
}

export function AssessmentSheet({ applicant, isMove, saving, onConfirm, onClose }) {
  const go = useGo();
  const query = useAssessmentsToSend(applicant.job_id);
  const [chosenId, choose] = useState(null);
  const choices = query.data && choicesFrom(query.data.rows, applicant.assessments, isMove);
  const openWizard = () => go.to('AssessmentWizard', { jobId: applicant.job_id, returnAfterSave: '1' });

  const footer = choices?.length > 0 && (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={isMove ? 'Move to Assessment' : 'Send invite'}
        disabled={!chosenId}
        busy={saving.isPending}
        onPress={() => onConfirm(chosenId)}
      />
    </>
  );
  return (
    <Sheet title="Choose an assessment" busy={saving.isPending} onClose={onClose} footer={footer}>
      <ReadStatus query={query} noun="assessments" rows={2} />
      {choices?.length === 0 && (
        <Empty
          message="You have no open assessment to send."
          action={{ label: 'Build an assessment', onPress: openWizard }}
        />
      )}
      {choices?.length > 0 && (
        <>
          {!isMove && <Text variant="caption">{`Their stage stays ${applicant.stage}.`}</Text>}
          <Column gap="sm" role="radiogroup" aria-label="Assessments">
            {choices.map(({ id, title, mode, details }) => (
              <Choice
                key={id}
                leading={<Disc icon={mode === 'verified' ? mdiShieldCheck : mdiTimerOutline} />}
                title={title}
                subtitle={details}
                selected={id === chosenId}
                onPress={() => choose(id)}
              />
            ))}
          </Column>
          <LinkButton label="Build a new assessment" onPress={openWizard} />
        </>
      )}
    </Sheet>
  );
}
