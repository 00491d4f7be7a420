import { mdiFileDocumentOutline, mdiMagnify } from '@mdi/js';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { PointList } from '../../components/PointList';
import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';

const CHECKS = [
  'Results backed by figures',
  'Lines that open with what you did',
  'Sections, dates, skills and length',
];

export function FeedbackIntro({ fileName, onStart }) {
  return (
    <>
      <ResultCard tag="Feedback">
        <Column center gap="sm">
          <Disc icon={mdiFileDocumentOutline} size={72} />
          <Text variant="heading" center>
            See how your resume reads
          </Text>
          <Text variant="caption" center>
            {fileName}
          </Text>
        </Column>
      </ResultCard>
      <PointList title="What we check" points={CHECKS} icon={mdiMagnify} tone="gold" />
      <Text variant="caption" center>
        Only you see this feedback. Recruiters never do.
      </Text>
      {onStart && <Button label="Get feedback" onPress={onStart} />}
    </>
  );
}
