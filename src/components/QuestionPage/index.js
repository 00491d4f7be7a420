import { Column } from '../Column';
import { SpokenAnswer } from '../SpokenAnswer';
import { ChoiceAnswer } from './ChoiceAnswer';
import { QuestionPrompt } from './QuestionPrompt';
import { TypedAnswer } from './TypedAnswer';

const INPUTS_BY_TYPE = { mcq: ChoiceAnswer, coding: TypedAnswer, written: TypedAnswer, spoken: SpokenAnswer };

/** One question and its input. `value` is the current text, and `speech` is the result of useSpeech. */
export function QuestionPage({ question, ...inputProps }) {
  const AnswerInput = INPUTS_BY_TYPE[question.type];
  return (
    <Column grow>
      <QuestionPrompt question={question} hasTextInput={AnswerInput === TypedAnswer} />
      <AnswerInput question={question} {...inputProps} />
    </Column>
  );
}
