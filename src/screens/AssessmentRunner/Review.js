import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PageStart } from '../../components/PageStart';
import { Text } from '../../components/Text';
import { WarmText } from '../../components/WarmText';
import { answeredCountOf } from '../../domain/attemptProgress';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { space } from '../../styles/theme';
import { countOf } from '../../utils/words';
import { QuestionList } from './QuestionList';

const questionCountOf = ({ attempt }) => attempt?.questions?.length;

export function Review({ run, onChoose }) {
  const answered = useAttempt(run, answeredCountOf);
  const total = useAttempt(run, questionCountOf);
  return (
    <>
      <PageStart style={styles.heading}>
        <Text variant="title" center>
          Ready to submit?
        </Text>
        <WarmText center>{`${answered} of ${total} answered`}</WarmText>
      </PageStart>
      <QuestionList run={run} onChoose={onChoose} />
    </>
  );
}

/** Submit always asks first: it sits where Next was, so one tap too many would end the attempt. */
export function ReviewFooter({ run }) {
  const state = useAttempt(run, (whole) => whole);
  const [isAsking, setAsking] = useState(false);
  const open = questionCountOf(state) - answeredCountOf(state);
  const openNote = open ? `${countOf(open, 'question has', 'questions have')} no answer. ` : '';

  function submitAnswers() {
    setAsking(false);
    run.submit();
  }

  if (state.isSubmitting && state.fault && !state.isTimeUp) {
    return <Button kind="quiet" label="Keep working instead" onPress={run.cancelSubmit} />;
  }
  return (
    <>
      <Button
        label="Submit answers"
        busy={state.isSubmitting || state.isTimeUp}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Submit now?"
          message={`${openNote}You cannot change your answers afterwards.`}
          kind="main"
          confirmLabel="Submit"
          cancelLabel="Keep working"
          onConfirm={submitAnswers}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.gap, paddingTop: space.md, paddingBottom: space.xs },
});
