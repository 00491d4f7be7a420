import { mdiClose, mdiPlus } from '@mdi/js';
import { useField } from 'formik';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { INTERVIEW_REQUEST } from '../../domain/interviewRequestForm';

export function QuestionFields() {
  const [{ value: questions }, , { setValue: setQuestions }] = useField('questions');
  const [indexToRemove, setIndexToRemove] = useState(null);

  function removeQuestion(removedIndex) {
    setIndexToRemove(null);
    setQuestions(questions.filter((_question, index) => index !== removedIndex));
  }

  return (
    <>
      {questions.map((question, index) => (
        <FormField
          key={index}
          multiline
          name={`questions.${index}`}
          label={`Question ${index + 1}`}
          trailing={
            questions.length > 1 && (
              <IconButton
                icon={mdiClose}
                tone="muted"
                label={`Remove question ${index + 1}`}
                onPress={() => (question.trim() ? setIndexToRemove(index) : removeQuestion(index))}
              />
            )
          }
        />
      ))}
      {questions.length < INTERVIEW_REQUEST.maxQuestions && (
        <Button
          compact
          kind="quiet"
          icon={mdiPlus}
          label="Add a question"
          onPress={() => setQuestions([...questions, ''])}
        />
      )}
      <Text variant="caption" center>
        These questions are remembered for this job.
      </Text>
      {indexToRemove !== null && (
        <ConfirmSheet
          title={`Remove question ${indexToRemove + 1}?`}
          message={questions[indexToRemove]}
          confirmLabel="Remove it"
          cancelLabel="Keep it"
          onConfirm={() => removeQuestion(indexToRemove)}
          onClose={() => setIndexToRemove(null)}
        />
      )}
    </>
  );
}
