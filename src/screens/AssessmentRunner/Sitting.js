import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QuestionFooter } from '../../components/QuestionFooter';
import { QuestionPage } from '../../components/QuestionPage';
import { Screen } from '../../components/Screen';
import { useLeaveWarning } from '../../hooks/useLeaveWarning';
import { useAttempt, useRecording } from '../../hooks/useRunningAttempt';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useSpeech } from '../../hooks/useSpeech';
import { LiveHeader } from './LiveHeader';
import { OverviewSheet } from './OverviewSheet';
import { Review, ReviewFooter } from './Review';
import { SavingNotices } from './SavingNotices';

function CurrentQuestion({ run, question, ...page }) {
  const answer = useAttempt(run, ({ answers }) => answers[question.id]);
  return (
    <>
      <ErrorNotice
        error={answer?.refusal && { message: answer.refusal }}
        message="This answer is not saved."
      />
      <QuestionPage
        question={question}
        value={answer?.value}
        onChange={(value) => run.edit(question.id, value)}
        {...page}
      />
    </>
  );
}

/** The attempt while its clock runs: one question a page, and the review after the last. */
export function Sitting({ run, token }) {
  const { questions, privateToken } = useAttempt(run, (state) => state.attempt);
  const { index, flagged } = useAttempt(run, (state) => state.place);
  const edition = useAttempt(run, (state) => state.edition);
  const isTimeUp = useAttempt(run, (state) => state.isTimeUp);
  const isSubmitting = useAttempt(run, (state) => state.isSubmitting);
  const [isOverviewOpen, setOverviewOpen] = useState(false);
  const { prompt: leavePrompt, requestLeave } = useLeaveWarning(token);
  const scrollRef = useRef(null);
  const question = questions[index];
  const speech = useSpeech({
    questionId: question?.id,
    recording: useRecording(run, question?.id),
    onRecorded: (take) => run.saveRecording(question.id, take),
    onCheckpoint: (partialTake) => run.saveRecordingCheckpoint(question.id, partialTake),
  });

  useScreenAwake();

  const interruptRecording = speech.interrupt;
  useEffect(() => {
    if (isTimeUp) interruptRecording();
  }, [isTimeUp, interruptRecording]);

  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [index, isTimeUp, isSubmitting]);

  // The editor and its symbol row end the page, and iOS does not scroll a multiline input into view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current.scrollToEnd());
    return () => subscription.remove();
  }, []);

  function turnTo(nextIndex) {
    speech.stop();
    setOverviewOpen(false);
    run.turnTo(nextIndex);
  }

  const header = (
    <LiveHeader
      run={run}
      isRecording={speech.isRecording}
      step={Math.min(index + 1, questions.length)}
      of={questions.length}
      onOverview={() => setOverviewOpen(true)}
    />
  );
  const footer = question ? (
    <QuestionFooter
      speech={speech}
      onBack={index > 0 ? () => turnTo(index - 1) : undefined}
      isFlagged={flagged.includes(question.id)}
      onFlag={() => run.toggleFlag(question.id)}
      nextLabel={index + 1 < questions.length ? 'Next' : 'Review'}
      onNext={() => turnTo(index + 1)}
    />
  ) : (
    <ReviewFooter run={run} />
  );

  return (
    <>
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        <SavingNotices run={run} />
        {question ? (
          <CurrentQuestion
            key={`${edition}/${question.id}`}
            run={run}
            question={question}
            speech={speech}
            locked={isTimeUp || isSubmitting}
          />
        ) : (
          <Review run={run} onChoose={turnTo} />
        )}
      </Screen>
      {isOverviewOpen && !leavePrompt && (
        <OverviewSheet
          run={run}
          privateToken={privateToken}
          onChoose={turnTo}
          onReview={() => turnTo(questions.length)}
          onLeave={requestLeave}
          onClose={() => setOverviewOpen(false)}
        />
      )}
      {leavePrompt && (
        <ConfirmSheet
          title="Leave the assessment?"
          message="The clock goes on while you are away. Open your link again to continue. At zero we submit what is saved."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={() => speech.stop().then(leavePrompt.onConfirm)}
          onClose={leavePrompt.onClose}
        />
      )}
    </>
  );
}
