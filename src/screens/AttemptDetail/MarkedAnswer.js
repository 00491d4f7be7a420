import { mdiChevronDown, mdiChevronUp, mdiKeyOutline, mdiPencilOutline } from '@mdi/js';
import { useState } from 'react';
import { AnswerKey } from '../../components/AnswerKey';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { QuestionBlock } from '../../components/QuestionBlock';
import { Row } from '../../components/Row';
import { countedScore, scoreBadge } from '../../domain/answerScores';
import { AnswerBody } from './AnswerBody';
import { KeySheet } from './KeySheet';
import { LateAnswer } from './LateAnswer';
import { ScoreNotes } from './ScoreNotes';
import { ScoreSheet } from './ScoreSheet';

export function MarkedAnswer({ attempt, item, number }) {
  const { question, answer, late } = item;
  const [sheet, setSheet] = useState(null);
  const [isKeyShown, setKeyShown] = useState(false);
  const isSubmitted = Boolean(attempt.submitted_at);
  const isScorable = isSubmitted && answer?.is_scorable;
  const target = { attemptId: attempt.id, questionId: question.id };
  const closeSheet = () => setSheet(null);

  const control = (label, chip) => (
    <Chip label={label} spokenLabel={`${label}, question ${number}`} {...chip} />
  );
  return (
    <QuestionBlock question={question} number={number} badge={isSubmitted && <Badge {...scoreBadge(item)} />}>
      <AnswerBody question={question} answer={answer} name={`answer ${number}`} />
      {isScorable && <ScoreNotes target={target} question={question} answer={answer} />}
      <Row wrap>
        {isScorable &&
          control(countedScore(answer) === null ? 'Give a score' : 'Change score', {
            icon: mdiPencilOutline,
            tone: 'gold',
            onPress: () => setSheet('score'),
          })}
        {question.type === 'mcq'
          ? control('Correct the key', { icon: mdiKeyOutline, onPress: () => setSheet('key') })
          : control('Marking guide', {
              endIcon: isKeyShown ? mdiChevronUp : mdiChevronDown,
              'aria-expanded': isKeyShown,
              onPress: () => setKeyShown(!isKeyShown),
            })}
      </Row>
      {isKeyShown && <AnswerKey question={question} />}
      {late.map((lateAnswer) => (
        <LateAnswer
          key={lateAnswer.id}
          attempt={attempt}
          question={question}
          late={lateAnswer}
          number={number}
        />
      ))}
      {sheet === 'score' && (
        <ScoreSheet target={target} question={question} answer={answer} onClose={closeSheet} />
      )}
      {sheet === 'key' && <KeySheet target={target} question={question} onClose={closeSheet} />}
    </QuestionBlock>
  );
}
