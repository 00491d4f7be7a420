import { mdiBriefcaseOutline } from '@mdi/js';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { EngineNote } from '../../components/EngineNote';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { ScoreRing } from '../../components/ScoreRing';
import { StageBadge } from '../../components/StageBadge';
import { Text } from '../../components/Text';
import { dotted } from '../../utils/dotted';
import { formatExperience } from '../../utils/experience';
import { getInitials } from '../../utils/words';

/** The list's heading names `leadingEngine`, so a card names its own only when that is another. */
export function ApplicantCard({ applicant, showsJob, showsFit, leadingEngine, onPress }) {
  const { name, fit_score: score, fit_engine: engine } = applicant;
  const hasFit = showsFit && score !== null;
  return (
    <Block onPress={onPress} testID="applicant">
      <ListRow
        leading={hasFit ? <ScoreRing label="Fit" score={score} /> : <Disc plain text={getInitials(name)} />}
        title={name}
        subtitle={dotted(formatExperience(applicant.experience_years), applicant.location)}
        trailing={<StageBadge stage={applicant.stage} />}
      />
      {showsJob && (
        <Row>
          <Icon path={mdiBriefcaseOutline} size={16} tone="muted" />
          <Text variant="caption" tone="text" numberOfLines={2}>
            {applicant.job_title}
          </Text>
        </Row>
      )}
      {hasFit && (
        <Text variant="caption" tone="text">
          {applicant.fit_reason}
        </Text>
      )}
      {hasFit && engine !== leadingEngine && <EngineNote verb="Scored" engine={engine} />}
    </Block>
  );
}
