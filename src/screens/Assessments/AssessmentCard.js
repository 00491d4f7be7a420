import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { LINK_MODES } from '../../data/linkModes';
import { formatDay } from '../../utils/time';
import { countOf } from '../../utils/words';

export function AssessmentCard({ assessment, onPress }) {
  const { is_open: isOpen, started, submitted, to_review: toReview } = assessment;
  const mode = LINK_MODES[assessment.mode];
  return (
    <Block onPress={onPress}>
      <ListRow
        leading={<Disc icon={mode.icon} plain={!isOpen} />}
        title={assessment.title}
        subtitle={`${mode.label} · ${countOf(assessment.question_count, 'question')} · ${assessment.time_limit_min}\u00a0min`}
      />
      <Row wrap>
        <Badge label={isOpen ? `Closes ${formatDay(assessment.expires_at)}` : 'Closed'} />
        {submitted > 0 && <Badge tone="good" label={`${submitted} submitted`} />}
        {toReview > 0 && <Badge tone="gold" label={`${toReview} to review`} />}
        {started > submitted && <Badge tone="info" label={`${started - submitted} in progress`} />}
      </Row>
    </Block>
  );
}
