import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { createDraft, valuesFrom, withQuestion } from '../../domain/assessmentDraft';
import { assessmentForm, formInView, stepForms } from '../../domain/assessmentForm';
import { questionFrom } from '../../domain/questionForm';
import { useSaveAssessment } from '../../hooks/useAssessments';
import { useGo } from '../../hooks/useGo';
import { useKeptForm } from '../../hooks/useKeptForm';

/** One form for the four steps and the open question, so that a restart restores both. */
export function useWizard(draft, createBaseline, onSaved) {
  const go = useGo();
  const toast = useToast();
  const saving = useSaveAssessment();
  const [isConfirmingLinkRemoval, setConfirmingLinkRemoval] = useState(false);
  const { form, baseline, isRestored, resetValues, startOver, saveAndDiscardDraft } = useKeptForm(
    draft,
    createBaseline,
    { createDraft, applyDraft: valuesFrom, validationSchema: formInView, onSubmit: submitStep },
  );

  function showValues(values) {
    saving.reset();
    resetValues(values);
  }

  function saveAssessment(values) {
    setConfirmingLinkRemoval(false);
    saveAndDiscardDraft(saving, assessmentForm.cast(values), (saved) => {
      toast(values.savedExpiresAt ? 'Changes saved' : 'Assessment created');
      onSaved(saved);
    });
  }

  function keepQuestion({ editing, ...values }) {
    const questions = withQuestion(values.questions, questionFrom(editing));
    if (questions.length > values.questions.length) toast(`Question ${questions.length} added`);
    showValues({ ...values, questions, editing: null });
  }

  async function submitStep(values) {
    const { editing, step } = values;
    if (editing) return keepQuestion(values);
    if (step + 1 < stepForms.length) return showValues({ ...values, step: step + 1 });
    const removesSharedLink =
      baseline.savedExpiresAt && baseline.mode !== 'invite' && values.mode === 'invite';
    return removesSharedLink ? setConfirmingLinkRemoval(true) : saveAssessment(values);
  }

  const { values } = form;
  return {
    form,
    saving,
    isRestored,
    startOver() {
      saving.reset();
      startOver();
    },
    linkRemovalPrompt: isConfirmingLinkRemoval && {
      onConfirm: () => saveAssessment(values),
      onClose: () => setConfirmingLinkRemoval(false),
    },
    stepBack: () =>
      values.step > baseline.step ? showValues({ ...values, step: values.step - 1 }) : go.back(),
  };
}
