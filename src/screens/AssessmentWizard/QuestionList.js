import { memo, useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { withQuestionMoved } from '../../domain/assessmentDraft';
import { totalPoints } from '../../domain/assessmentForm';
import { fieldsOf } from '../../domain/questionForm';
import { countOf } from '../../utils/words';
import { DraftQuestion } from './DraftQuestion';

// Memoised, so that typing in the editor above does not redraw fifty cards.
export const QuestionList = memo(function QuestionList({ questions, setFieldValue }) {
  const [removing, setRemoving] = useState(null);

  function removeQuestion() {
    setFieldValue(
      'questions',
      questions.filter(({ id }) => id !== removing.id),
    );
    setRemoving(null);
  }

  return (
    <Section
      title={countOf(questions.length, 'question')}
      aside={<Text variant="label">{countOf(totalPoints(questions), 'point')}</Text>}
    >
      {questions.map((question, index) => (
        <DraftQuestion
          key={question.id}
          question={question}
          number={index + 1}
          isLast={index === questions.length - 1}
          onEdit={() => setFieldValue('editing', fieldsOf(question))}
          onMove={(by) => setFieldValue('questions', withQuestionMoved(questions, index, index + by))}
          onRemove={() => setRemoving(question)}
        />
      ))}
      {removing && (
        <ConfirmSheet
          title="Remove this question?"
          message={removing.prompt}
          confirmLabel="Remove"
          cancelLabel="Keep it"
          onConfirm={removeQuestion}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
});
