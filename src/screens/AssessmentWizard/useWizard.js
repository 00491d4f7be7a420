import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { createDraft, valuesFrom, withQuestion } from '../../domain/assessmentDraft';
import { assessmentForm, formInView, stepForms } from '../../domain/assessmentForm';
import { questionFrom } from '../../domain/questionForm';
import { useSaveAssessment } from '../../hooks/useAssessments';
import { useGo } from '../../hooks/useGo';

/** One form for the four steps and the open question, so that a restart returns to the very same place. */
export function useWizard({ stored, keep, discard }, startingValues, onSaved) {
  const go = useGo();
  const toast = useToast();
  const saving = useSaveAssessment();
  const [start, setStart] = useState(startingValues);
  const [initialValues] = useState(() => valuesFrom(stored, start));
  const [isResumed, setResumed] = useState(Boolean(stored));
  const [isConfirmingLinkRemoval, setConfirmingLinkRemoval] = useState(false);

  function show(values) {
    setResumed(false);
    saving.reset();
    form.resetForm({ values });
  }

  async function saveAssessment(values) {
    setConfirmingLinkRemoval(false);
    const saved = await saving.mutateAsync(assessmentForm.cast(values)).catch(() => null);
    if (!saved) return;
    await discard();
    toast(values.savedExpiresAt ? 'Changes saved' : 'Assessment created');
    onSaved(saved);
  }

  function keepQuestion({ editing, ...values }) {
    const questions = withQuestion(values.questions, questionFrom(editing));
    if (questions.length > values.questions.length) toast(`Question ${questions.length} added`);
    show({ ...values, questions, editing: null });
  }

  async function submitStep(values) {
    const { editing, step } = values;
    if (editing) return keepQuestion(values);
    if (step + 1 < stepForms.length) return show({ ...values, step: step + 1 });
    const removesSharedLink = start.savedExpiresAt && start.mode !== 'invite' && values.mode === 'invite';
    return removesSharedLink ? setConfirmingLinkRemoval(true) : saveAssessment(values);
  }

  const form = useFormik({ initialValues, validationSchema: formInView, onSubmit: submitStep });
  const { values } = form;

  useEffect(() => {
    const draft = createDraft(values, start);
    if (draft) keep(draft);
    else discard();
  }, [values, start, keep, discard]);

  return {
    form,
    saving,
    isResumed,
    linkRemovalPrompt: isConfirmingLinkRemoval && {
      onConfirm: () => saveAssessment(values),
      onClose: () => setConfirmingLinkRemoval(false),
    },
    stepBack: () => (values.step > start.step ? show({ ...values, step: values.step - 1 }) : go.back()),
    startOver() {
      const fresh = startingValues();
      setStart(fresh);
      show(fresh);
    },
  };
}
