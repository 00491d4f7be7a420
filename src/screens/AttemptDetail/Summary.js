import { mdiTimerOutline } from '@mdi/js';
import { useState } from 'react';
import { AddTimeSheet } from '../../components/AddTimeSheet';
import { AttemptMark } from '../../components/AttemptMark';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Column } from '../../components/Column';
import { Fact } from '../../components/Fact';
import { Figures } from '../../components/Figures';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Rule } from '../../components/Rule';
import { Text } from '../../components/Text';
import { outOf } from '../../domain/answerScores';
import { minutesTaken, timeLeftInWords, waitingOn } from '../../domain/attemptWords';
import { useAddAttemptTime } from '../../hooks/useAssessmentResults';
import { formatMoment } from '../../utils/time';

function figuresOf(attempt) {
  const { items, score, max_score: maxScore } = attempt;
  const answered = {
    value: outOf(items.filter(({ answer }) => answer?.is_answered).length, items.length),
    label: 'answered',
  };
  if (!attempt.submitted_at) return [answered];
  return [
    { value: outOf(score, maxScore), label: attempt.to_score_count ? 'points so far' : 'points' },
    answered,
    { value: minutesTaken(attempt), label: 'min taken' },
  ];
}

export function Summary({ attempt }) {
  const adding = useAddAttemptTime();
  const [isAddingTime, setAddingTime] = useState(false);
  const { submitted_at: submittedAt } = attempt;
  const badges = [
    ...waitingOn(attempt).map((label) => ({ label, tone: 'gold' })),
    ...(attempt.timed_out ? [{ label: 'Submitted at time limit' }] : []),
  ];
  return (
    <>
      <Row gap="gap">
        <AttemptMark attempt={attempt} />
        <Column grow gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {attempt.name}
          </Text>
          <Text variant="caption" selectable>
            {attempt.email}
          </Text>
        </Column>
      </Row>
      {badges.length > 0 && (
        <Row wrap>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
      {!submittedAt && (
        <Notice
          icon={mdiTimerOutline}
          title="In progress"
          message={timeLeftInWords(attempt)}
          action={{ label: 'Add time', onPress: () => setAddingTime(true) }}
        />
      )}
      <Block>
        <Text variant="caption" center>
          {attempt.assessment.title}
        </Text>
        <Figures items={figuresOf(attempt)} />
        <Rule />
        <Fact
          label={submittedAt ? 'Submitted' : 'Started'}
          value={formatMoment(submittedAt ?? attempt.started_at)}
        />
        <Fact label="Reference" value={attempt.reference} />
      </Block>
      {isAddingTime && (
        <AddTimeSheet attempt={attempt} adding={adding} onClose={() => setAddingTime(false)} />
      )}
    </>
  );
}
