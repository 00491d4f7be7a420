import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { EngineNote } from '../../components/EngineNote';
import { ListRow } from '../../components/ListRow';
import { ScoreRing } from '../../components/ScoreRing';
import { StageBadge } from '../../components/StageBadge';
import { Text } from '../../components/Text';
import { dotted } from '../../utils/dotted';
import { formatExperience } from '../../utils/experience';
import { initialsOf } from '../../utils/words';

/** The list's heading names `leadingEngine`, so a card names its own only when that is another. */
export function ApplicantCard({ applicant, showsJob, showsFit, leadingEngine, onPress }) {
  const { name, fit_score: score, fit_engine: engine } = applicant;
  const hasFit = showsFit && score !== null;
  const years = formatExperience(applicant.experience_years);
  return (
    <Block onPress={onPress} testID="applicant">
      <ListRow
        leading={hasFit ? <ScoreRing label="Fit" score={score} /> : <Disc plain text={initialsOf(name)} />}
        title={name}
        subtitle={showsJob ? dotted(applicant.job_title, years) : dotted(years, applicant.location)}
        trailing={<StageBadge stage={applicant.stage} />}
      />
      {hasFit && (
        <Text variant="caption" tone="text">
          {applicant.fit_reason}
        </Text>
      )}
      {hasFit && engine !== leadingEngine && <EngineNote verb="Scored" engine={engine} />}
    </Block>
  );
}
