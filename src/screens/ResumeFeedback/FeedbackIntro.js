import { mdiFileDocumentOutline, mdiMagnify } from '@mdi/js';
import { Button } from '../../components/Button';
import { IntroCard } from '../../components/IntroCard';
import { PointList } from '../../components/PointList';
import { Text } from '../../components/Text';

const CHECKS = [
  'Results backed by figures',
  'Lines that open with what you did',
  'Sections, dates, skills and length',
];

export function FeedbackIntro({ fileName, onStart }) {
  return (
    <>
      <IntroCard
        tag="Feedback"
        icon={mdiFileDocumentOutline}
        title="See how your resume reads"
        caption={fileName}
      />
      <PointList title="What we check" points={CHECKS} icon={mdiMagnify} tone="gold" />
      <Text variant="caption" center>
        Only you see this feedback. Recruiters never do.
      </Text>
      {onStart && <Button label="Get feedback" onPress={onStart} />}
    </>
  );
}
