import { useState } from 'react';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { useCorrectAnswerKey } from '../../hooks/useAssessmentResults';
import { countOf } from '../../utils/words';

export function KeySheet({ target, question, onClose }) {
  const toast = useToast();
  const correcting = useCorrectAnswerKey();
  const [correct, setCorrect] = useState(question.correct);
  const { multiple } = question;

  function mark(index) {
    if (!multiple) return setCorrect([index]);
    return setCorrect(
      correct.includes(index) ? correct.filter((other) => other !== index) : [...correct, index],
    );
  }

  function finish({ rescored }) {
    toast(rescored ? `Key corrected. ${countOf(rescored, 'attempt')} rescored.` : 'Key saved');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Correct the key"
      message={question.prompt}
      confirmLabel="Save and rescore"
      kind="main"
      busy={correcting.isPending}
      error={correcting.error}
      onConfirm={() => correcting.mutate({ ...target, correct }, { onSuccess: finish })}
      onClose={onClose}
    >
      <Column gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label="Correct options">
        {question.options.map((text, index) => (
          <Choice
            key={index}
            role={multiple ? 'checkbox' : 'radio'}
            title={text}
            selected={correct.includes(index)}
            onPress={() => mark(index)}
          />
        ))}
      </Column>
      <Text variant="caption">
        Everyone who got this question is rescored. Scores that you gave by hand stay.
      </Text>
    </ConfirmSheet>
  );
}
