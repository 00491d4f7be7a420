import { mdiCheckCircle, mdiFileSearchOutline } from '@mdi/js';
import { IntroCard } from '../../components/IntroCard';
import { PointList } from '../../components/PointList';
import { Text } from '../../components/Text';

const OUTCOMES = [
  'A summary to read in seconds',
  'Strengths, and gaps to ask about',
  '8 interview questions for this person',
];

export function InsightsIntro() {
  return (
    <>
      <IntroCard
        tag="On every plan"
        icon={mdiFileSearchOutline}
        title="Walk into the interview prepared"
        caption="Any resume, as a PDF or DOCX up to 5 MB"
      />
      <PointList title="What you get" points={OUTCOMES} icon={mdiCheckCircle} tone="good" />
      <Text variant="caption" center>
        The file is not kept. AI informs; you decide.
      </Text>
    </>
  );
}
