import { mdiClockAlertOutline } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatMoment } from '../../utils/time';
import { isSubmitted } from './progress';
import { RemindButton } from './ReadyMessage';
import { VideoCard } from './VideoCard';

const numbered = (question, index) => `${index + 1}. ${question}`;

function Awaited({ applicant, interview }) {
  return (
    <ListBlock>
      <ListRow
        title={interview.status === 'requested' ? 'Not started yet' : 'Being recorded'}
        subtitle={`Due ${formatMoment(interview.due_at)}`}
        action={<RemindButton applicant={applicant} about={{ interview }} />}
      />
      {interview.questions.map(numbered).map((question) => (
        <Text key={question}>{question}</Text>
      ))}
    </ListBlock>
  );
}

function Answers({ interview }) {
  return (
    <>
      <Block>
        <ListRow
          title={`Submitted ${formatMoment(interview.submitted_at)}`}
          subtitle={
            interview.is_late
              ? `It was due ${formatMoment(interview.due_at)}`
              : 'Pace and fillers enter no score'
          }
        />
      </Block>
      {interview.questions.map(numbered).map((title, index) => {
        const video = interview.answers.find((answer) => answer.question_index === index);
        return video ? (
          <VideoCard key={title} label={`Answer ${index + 1}`} title={title} video={video} />
        ) : (
          <Block key={title}>
            <ListRow title={title} subtitle="No answer: every take was interrupted" />
          </Block>
        );
      })}
    </>
  );
}

export function InterviewSection({ applicant, interview }) {
  const lateMark = interview.is_late && <Badge label="Late" tone="gold" icon={mdiClockAlertOutline} />;
  return (
    <Section title="Video interview" aside={lateMark}>
      {isSubmitted(interview) ? (
        <Answers interview={interview} />
      ) : (
        <Awaited applicant={applicant} interview={interview} />
      )}
    </Section>
  );
}
