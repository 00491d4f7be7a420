import { StyleSheet, View } from 'react-native';
import { AnalysisFailed } from '../../components/AnalysisFailed';
import { Column } from '../../components/Column';
import { EngineNote } from '../../components/EngineNote';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { isBeingScored, outOf } from '../../domain/answerScores';
import { useRetryAnswerScoring } from '../../hooks/useRetryAnalysis';
import { space } from '../../styles/theme';
import { formatMoment } from '../../utils/time';

function Suggestion({ target, question, answer }) {
  const retrying = useRetryAnswerScoring();
  const { suggested_score: suggested, score_reason: reason } = answer;
  if (isBeingScored(answer)) return <Text variant="caption">Working out a suggested score…</Text>;
  if (answer.score_status === 'failed') {
    return (
      <>
        <View style={styles.fullWidth}>
          <AnalysisFailed cause={reason} busy={retrying.isPending} onRetry={() => retrying.mutate(target)} />
        </View>
        <ErrorNotice error={retrying.error} />
      </>
    );
  }
  // The marks on the options already say how a choice was scored.
  if (question.type === 'mcq' && answer.override_score === null) return null;
  return (
    <Column gap="xs">
      {suggested !== null && <Text variant="chip">{`Suggested: ${outOf(suggested, question.points)}`}</Text>}
      {reason ? <Text variant="caption">{reason}</Text> : null}
      {suggested !== null && <EngineNote verb="Scored" engine={answer.score_engine} />}
    </Column>
  );
}

/** Where an answer's score came from. An override is shown with the suggestion that it replaced. */
export function ScoreNotes(props) {
  const { override_score: score, override_by: scorer, override_at: scoredAt } = props.answer;
  return (
    <>
      <Suggestion {...props} />
      {score !== null && (
        <Text variant="caption" tone="gold">
          {`Scored ${outOf(score, props.question.points)} by ${scorer} on ${formatMoment(scoredAt)}`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -space.edge, marginVertical: -space.gap },
});
