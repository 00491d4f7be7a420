import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { applyFormDraft, createFormDraft } from '../domain/formDraft';

/**
 * A Formik form whose changes to `createBaseline()` are persisted in a useFormDraft that has been read.
 * `createDraft` and `applyDraft` convert between values and the stored draft; other options go to Formik.
 */
export function useKeptForm(
  { stored, keep, discard },
  createBaseline,
  { createDraft = createFormDraft, applyDraft = applyFormDraft, ...formikOptions },
) {
  const [baseline, setBaseline] = useState(createBaseline);
  const [initialValues] = useState(() => applyDraft(stored, baseline));
  const [isRestored, setRestored] = useState(Boolean(stored));
  const form = useFormik({ initialValues, ...formikOptions });
  const { values } = form;

  useEffect(() => {
    const draft = createDraft(values, baseline);
    if (draft) keep(draft);
    else discard();
  }, [values, baseline, createDraft, keep, discard]);

  function resetValues(nextValues) {
    form.resetForm({ values: nextValues });
    setRestored(false);
  }

  function startOver() {
    const nextBaseline = createBaseline();
    setBaseline(nextBaseline);
    resetValues(nextBaseline);
  }

  /** Discards the draft once `mutation` succeeds, even after unmounting. `onSuccess` runs only while mounted. */
  function saveAndDiscardDraft(mutation, variables, onSuccess) {
    // The form renders `mutation.error`.
    mutation.mutateAsync(variables, { onSuccess }).then(discard, () => {});
  }

  return { form, baseline, isRestored, resetValues, startOver, saveAndDiscardDraft };
}
