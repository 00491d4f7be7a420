import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { isAudioAwaited } from '../../domain/answerScores';
import { useDecideLateAnswer } from '../../hooks/useAssessmentResults';
import { colors, radius, space } from '../../styles/theme';
import { formatRecent } from '../../utils/time';
import { AnswerBody } from './AnswerBody';

const arrivalOf = ({ cause, arrived_at }, attempt) =>
  cause === 'late'
    ? `Arrived ${formatDistanceStrict(arrived_at, attempt.submitted_at, { roundingMethod: 'ceil' })} after the attempt closed (${formatRecent(arrived_at)}).`
    : `Came from a tab or device that they had left (${formatRecent(arrived_at)}).`;

export function LateAnswer({ attempt, question, late, number }) {
  const deciding = useDecideLateAnswer();
  const [isAccepting, setAccepting] = useState(false);
  const decide = (accepted) =>
    deciding.mutate({ id: late.id, accepted }, { onSuccess: () => setAccepting(false) });
  const arrival = arrivalOf(late, attempt);
  const isDeclined = late.accepted === false;

  if (late.accepted) return <Text variant="caption">{`You accepted a late answer. ${arrival}`}</Text>;
  return (
    <Column
      role="group"
      aria-label={`Late answer to question ${number}`}
      style={[styles.frame, !isDeclined && styles.undecided]}
    >
      <Column gap="xs">
        <Text variant="label" tone={isDeclined ? 'muted' : 'gold'}>
          {isDeclined ? 'Late answer · declined' : 'Late answer · not counted'}
        </Text>
        <Text variant="caption">{arrival}</Text>
      </Column>
      <AnswerBody question={question} answer={late} name={`late answer ${number}`} />
      {!isAccepting && <ErrorNotice error={deciding.error} />}
      {attempt.submitted_at && !isAudioAwaited(late) ? (
        <Row wrap>
          {!isDeclined && (
            <Button
              grow
              compact
              kind="raised"
              label="Decline"
              busy={deciding.isPending && !isAccepting}
              onPress={() => decide(false)}
            />
          )}
          <Button
            grow
            compact
            kind={isDeclined ? 'raised' : 'second'}
            label="Accept"
            onPress={() => setAccepting(true)}
          />
        </Row>
      ) : null}
      {isAccepting && (
        <ConfirmSheet
          title="Count the late answer?"
          message="It replaces the counted answer for good, and is scored afresh."
          confirmLabel="Count it"
          kind="main"
          busy={deciding.isPending}
          error={deciding.error}
          onConfirm={() => decide(true)}
          onClose={() => setAccepting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.gap, borderRadius: radius.area, borderWidth: 2, borderColor: colors.line },
  undecided: { borderColor: colors.gold },
});
