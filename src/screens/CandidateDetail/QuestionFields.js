import { mdiClose, mdiPlus } from '@mdi/js';
import { useFormikContext } from 'formik';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { INTERVIEW_REQUEST } from '../../domain/interviewRequestForm';

export function QuestionFields() {
  const { values, setFieldValue } = useFormikContext();
  const { questions } = values;
  const removeAt = (index) =>
    setFieldValue(
      'questions',
      questions.filter((_question, place) => place !== index),
    );
  return (
    <>
      {questions.map((_question, index) => (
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
                onPress={() => removeAt(index)}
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
          onPress={() => setFieldValue('questions', [...questions, ''])}
        />
      )}
      <Text variant="caption" center>
        These questions are remembered for this job.
      </Text>
    </>
  );
}
