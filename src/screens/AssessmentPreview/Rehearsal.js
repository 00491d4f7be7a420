import { mdiEyeCheckOutline, mdiEyeOutline } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { QuestionFooter } from '../../components/QuestionFooter';
import { QuestionPage } from '../../components/QuestionPage';
import { RunnerHeader } from '../../components/RunnerHeader';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useSpeech } from '../../hooks/useSpeech';

const NOT_RECORDED = { label: 'Nothing is saved', tone: 'info', icon: mdiEyeOutline };

function TickingHeader({ timeLimitMin, ...place }) {
  const [secondsLeft, setSecondsLeft] = useState(timeLimitMin * 60);
  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => Math.max(seconds - 1, 0)), 1000);
    return () => clearInterval(timer);
  }, []);
  return <RunnerHeader secondsLeft={secondsLeft} badge={NOT_RECORDED} {...place} />;
}

/** The guest's pages, with answers that live only in this component. */
export function Rehearsal({ questions, timeLimitMin, onLeave }) {
  const [index, setIndex] = useState(0);
  const [pages, setPages] = useState({});
  const scrollRef = useRef(null);
  const { value, recording, isFlagged } = pages[index] ?? {};
  const change = (fields) => setPages((all) => ({ ...all, [index]: { ...all[index], ...fields } }));
  const speech = useSpeech({
    questionId: index,
    recording,
    onRecorded: (take) => change({ recording: take }),
  });

  function turnTo(next) {
    speech.stop();
    scrollRef.current.scrollTo({ y: 0, animated: false });
    setIndex(next);
  }

  if (index === questions.length) {
    return (
      <OutcomeScreen
        icon={mdiEyeCheckOutline}
        title="End of the preview"
        message="A guest would now review their answers and submit. Nothing that you entered was saved."
      >
        <Button kind="quiet" label="Look again" onPress={() => setIndex(0)} />
        <Button label="Done" onPress={onLeave} />
      </OutcomeScreen>
    );
  }
  const header = (
    <>
      <TopBar title="Preview" onClose={onLeave} />
      <TickingHeader timeLimitMin={timeLimitMin} step={index + 1} of={questions.length} />
    </>
  );
  const footer = (
    <QuestionFooter
      speech={speech}
      isFlagged={isFlagged}
      onFlag={() => change({ isFlagged: !isFlagged })}
      onBack={index > 0 ? () => turnTo(index - 1) : undefined}
      nextLabel={index + 1 < questions.length ? 'Next' : 'Finish'}
      onNext={() => turnTo(index + 1)}
    />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <QuestionPage
        key={index}
        question={questions[index]}
        value={value}
        speech={speech}
        onChange={(text) => change({ value: text })}
      />
    </Screen>
  );
}
