import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { draftOf, valuesFrom, withQuestion } from '../../domain/assessmentDraft';
import { assessmentForm, formInView, stepForms } from '../../domain/assessmentForm';
import { questionFrom } from '../../domain/questionForm';
import { useSaveAssessment } from '../../hooks/useAssessments';
import { useGo } from '../../hooks/useGo';

/** One form for the four steps and the open question, so that a restart returns to the very same place. */
export function useWizard({ stored, keep, discard }, startingValues) {
  const go = useGo();
  const toast = useToast();
  const saving = useSaveAssessment();
  const [start, setStart] = useState(startingValues);
  const [initialValues] = useState(() => valuesFrom(stored, start));
  const [isResumed, setResumed] = useState(Boolean(stored));

  function show(values) {
    setResumed(false);
    saving.reset();
    form.resetForm({ values });
  }

  async function save(values) {
    const saved = await saving.mutateAsync(assessmentForm.cast(values)).catch(() => null);
    if (!saved) return;
    await discard();
    toast(values.savedExpiresAt ? 'Changes saved' : 'Assessment created');
    go.to('AssessmentResults', { assessmentId: saved.id });
  }

  function keepQuestion({ editing, ...values }) {
    const questions = withQuestion(values.questions, questionFrom(editing));
    if (questions.length > values.questions.length) toast(`Question ${questions.length} added`);
    show({ ...values, questions, editing: null });
  }

  async function goOn(values) {
    const { editing, step } = values;
    if (editing) return keepQuestion(values);
    return step + 1 < stepForms.length ? show({ ...values, step: step + 1 }) : save(values);
  }

  const form = useFormik({ initialValues, validationSchema: formInView, onSubmit: goOn });
  const { values } = form;

  useEffect(() => {
    const draft = draftOf(values, start);
    if (draft) keep(draft);
    else discard();
  }, [values, start, keep, discard]);

  return {
    form,
    saving,
    isResumed,
    stepBack: () => (values.step ? show({ ...values, step: values.step - 1 }) : go.back()),
    startOver() {
      const fresh = startingValues();
      setStart(fresh);
      show(fresh);
    },
  };
}
