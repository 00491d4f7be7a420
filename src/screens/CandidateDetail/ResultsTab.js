import { mdiTimerOutline } from '@mdi/js';
import { Fragment, useState } from 'react';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { Empty } from '../../components/Empty';
import { IdentityReview } from '../../components/IdentityReview';
import { ListRow } from '../../components/ListRow';
import { ScoreRing } from '../../components/ScoreRing';
import { useGo } from '../../hooks/useGo';
import { useIdentityReview } from '../../hooks/useIdentityReview';
import { dotted } from '../../utils/dotted';
import { formatMoment, formatZonedClock } from '../../utils/time';
import { countOf } from '../../utils/words';
import { hasIdentityCheck } from './progress';
import { RemindButton } from './ReadyMessage';
import { SendAssessmentFlow } from './SendAssessmentFlow';

const SUMMARIES = {
  sent: (invite) => `Not started · closes ${formatMoment(invite.expires_at)}`,
  started: (invite) =>
    invite.deadline ? `In progress until ${formatZonedClock(invite.deadline)}` : 'In progress',
  expired: (invite) => (invite.revoked_at ? 'Invite cancelled' : 'Closed before they started'),
  submitted({ attempt_id: attemptId, score, max_score: maxScore, to_score_count: toScore }) {
    if (!attemptId) return 'They had their answers deleted';
    const points = `${score} of ${countOf(maxScore, 'point')}`;
    return toScore ? dotted(`${points} so far`, `${countOf(toScore, 'answer')} to score`) : points;
  },
};

function Result({ applicant, invite }) {
  const go = useGo();
  const { attempt_id: attemptId, percent = null } = invite;
  return (
    <Block>
      <ListRow
        leading={percent === null ? <Disc plain icon={mdiTimerOutline} /> : <ScoreRing score={percent} />}
        title={invite.title}
        subtitle={SUMMARIES[invite.status](invite)}
        action={invite.status === 'sent' && <RemindButton applicant={applicant} about={{ invite }} />}
        onPress={attemptId ? () => go.to('AttemptDetail', { attemptId }) : undefined}
      />
    </Block>
  );
}

const Identity = ({ attemptId }) => <IdentityReview review={useIdentityReview(attemptId)} />;

export function ResultsTab({ applicant }) {
  const [isSending, setSending] = useState(false);
  const send = applicant.stage !== 'Rejected' && { label: 'Choose one', onPress: () => setSending(true) };
  return (
    <>
      {applicant.assessments.map((invite) => (
        <Fragment key={invite.id}>
          <Result applicant={applicant} invite={invite} />
          {hasIdentityCheck(invite) && <Identity attemptId={invite.attempt_id} />}
        </Fragment>
      ))}
      {applicant.assessments.length === 0 && <Empty message="No assessment sent yet." action={send} />}
      {isSending && <SendAssessmentFlow applicant={applicant} onClose={() => setSending(false)} />}
    </>
  );
}
