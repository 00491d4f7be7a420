import { useState } from 'react';
import { AnswerKey } from '../../components/AnswerKey';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/FormSheet';
import { PresetField } from '../../components/PresetField';
import { countedScore } from '../../domain/answerScores';
import { scoreForm } from '../../domain/assessmentNumbers';
import { useScoreByHand } from '../../hooks/useAssessmentResults';

const usualScores = (points) => [
  ...new Set([0, 1, 2, 3, 4, 5].map((fifths) => Math.round((points * fifths) / 5))),
];

export function ScoreSheet({ target, question, answer, onClose }) {
  const scoring = useScoreByHand();
  const [isConfirmingRemoval, setConfirmingRemoval] = useState(false);
  const saveScore = ({ score }) => scoring.mutate({ ...target, score }, { onSuccess: onClose });

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title="Remove your score?"
        message={
          answer.suggested_score === null
            ? 'This answer goes back to “To score”.'
            : 'The suggested score counts again.'
        }
        confirmLabel="Remove it"
        cancelLabel="Keep it"
        busy={scoring.isPending}
        error={scoring.error}
        onConfirm={() => saveScore({ score: null })}
        onClose={() => setConfirmingRemoval(false)}
      />
    );
  }
  return (
    <FormSheet
      title="Your score"
      schema={scoreForm(question.points)}
      initialValues={{ score: String(countedScore(answer) ?? '') }}
      submitLabel="Save score"
      saving={scoring}
      onSubmit={saveScore}
      onClose={onClose}
      below={
        answer.override_score !== null && (
          <Button
            kind="quiet"
            label="Remove my score"
            disabled={scoring.isPending}
            onPress={() => setConfirmingRemoval(true)}
          />
        )
      }
    >
      {({ submitForm }) => (
        <>
          <PresetField
            name="score"
            label={`Points out of ${question.points}`}
            inputMode="decimal"
            presets={usualScores(question.points)}
            selectTextOnFocus
            onSubmitEditing={submitForm}
          />
          {question.keyPoints?.length > 0 && (
            <Block>
              <AnswerKey question={{ keyPoints: question.keyPoints }} />
            </Block>
          )}
        </>
      )}
    </FormSheet>
  );
}
