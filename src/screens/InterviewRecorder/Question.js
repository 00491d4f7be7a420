import { useState } from 'react';
import { StepBar } from '../../components/StepBar';
import { Take } from './Take';
import { TakeReview } from './TakeReview';

export function Question({ header: topBar, interview: { questions }, question }) {
  const [isOnCamera, setOnCamera] = useState(question.started === 0);
  const header = (
    <>
      {topBar}
      <StepBar noun="Question" step={question.index + 1} of={questions.length} />
    </>
  );
  return isOnCamera ? (
    <Take
      header={header}
      question={question}
      sending={questions.find(({ upload }) => upload)}
      onOver={() => setOnCamera(false)}
    />
  ) : (
    <TakeReview header={header} question={question} onRetake={() => setOnCamera(true)} />
  );
}
