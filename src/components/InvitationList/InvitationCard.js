import { mdiTimerOutline, mdiVideo } from '@mdi/js';
import { getUploadBadge } from '../../data/uploadBadges';
import { dueBadge } from '../../domain/invitations';
import { dotted } from '../../utils/dotted';
import { countOf } from '../../utils/words';
import { Badge } from '../Badge';
import { Block } from '../Block';
import { Button } from '../Button';
import { Disc } from '../Disc';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

const KINDS = {
  assessment: ({ title, timeLimitMin }) => ({
    icon: mdiTimerOutline,
    title,
    extent: `${timeLimitMin} min`,
    verb: 'Open',
    buttonKind: 'main',
  }),
  interview: ({ questionCount }) => ({
    icon: mdiVideo,
    title: 'Video interview',
    extent: countOf(questionCount, 'question'),
    verb: 'Record',
    buttonKind: 'second',
  }),
};

/** `submission` is the queue's entry for an interview that is finished but has not arrived. */
export function InvitationCard({ invitation, submission, onOpen }) {
  const { icon, title, extent, verb, buttonKind } = KINDS[invitation.kind](invitation);
  const nextStep = invitation.state === 'started' ? 'Continue' : verb;
  const label = submission ? 'View' : nextStep;
  return (
    <Block>
      <ListRow
        leading={<Disc icon={icon} />}
        title={title}
        subtitle={dotted(invitation.jobTitle, invitation.employerName, extent)}
      />
      <Row spread wrap>
        <Badge {...(submission ? getUploadBadge(submission) : dueBadge(invitation.dueAt))} />
        <Button compact kind={buttonKind} label={label} spokenLabel={`${label}: ${title}`} onPress={onOpen} />
      </Row>
    </Block>
  );
}
