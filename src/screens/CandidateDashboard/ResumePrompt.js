import { mdiCreation, mdiFileUpload } from '@mdi/js';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { ScoreRing } from '../../components/ScoreRing';
import { Section } from '../../components/Section';
import { useGo } from '../../hooks/useGo';
import { countOf } from '../../utils/words';

function promptFor({ resume_key: key, resume_feedback: feedback }, go) {
  if (!key) {
    return {
      leading: <Disc icon={mdiFileUpload} />,
      title: 'Add your resume',
      subtitle: 'Get a score and ways to improve it',
      onPress: () => go.to('ResumeFeedback'),
    };
  }
  if (!feedback) {
    return {
      leading: <Disc icon={mdiCreation} />,
      title: 'How does it read?',
      subtitle: 'Get feedback',
      onPress: () => go.to('ResumeFeedback', { start: '1' }),
    };
  }
  return {
    leading: <ScoreRing score={feedback.score} />,
    title: `${countOf(feedback.suggestions.length, 'way')} to make it stronger`,
    subtitle: 'See your feedback',
    onPress: () => go.to('ResumeFeedback'),
  };
}

export function ResumePrompt({ profile }) {
  const go = useGo();
  return (
    <Section title="Your resume">
      <Block>
        <ListRow {...promptFor(profile, go)} />
      </Block>
    </Section>
  );
}
