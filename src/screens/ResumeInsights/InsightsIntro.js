import { mdiCheckCircle, mdiFileSearchOutline } from '@mdi/js';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { PointList } from '../../components/PointList';
import { ResultCard } from '../../components/ResultCard';
import { Text } from '../../components/Text';

const OUTCOMES = [
  'A summary to read in seconds',
  'Strengths, and gaps to ask about',
  '8 interview questions for this person',
];

export function InsightsIntro() {
  return (
    <>
      <ResultCard tag="On every plan">
        <Column center gap="sm">
          <Disc icon={mdiFileSearchOutline} size={72} />
          <Text variant="heading" center>
            Walk into the interview prepared
          </Text>
          <Text variant="caption" center>
            Any resume, as a PDF or DOCX up to 5 MB
          </Text>
        </Column>
      </ResultCard>
      <PointList title="What you get" points={OUTCOMES} icon={mdiCheckCircle} tone="good" />
      <Text variant="caption" center>
        The file is not kept. AI informs; you decide.
      </Text>
    </>
  );
}
