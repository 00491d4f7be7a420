import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { applyFormDraft, createFormDraft, isSame } from '../domain/formDraft';

/**
 * A Formik form whose changes to `createBaseline()` are persisted in a useFormDraft that has been read.
 * `createDraft` and `applyDraft` convert between values and the stored draft. When a refetch changes
 * `cachedRecord`, the baseline's source, the unedited fields follow it. Other options go to Formik.
 */
export function useKeptForm(
  { stored, keep, discard },
  createBaseline,
  { createDraft = createFormDraft, applyDraft = applyFormDraft, cachedRecord, ...formikOptions },
) {
  const [baseline, setBaseline] = useState(createBaseline);
  const [initialValues] = useState(() => applyDraft(stored, baseline));
  const [isRestored, setRestored] = useState(Boolean(stored));
  const form = useFormik({ initialValues, ...formikOptions });
  const { values } = form;
  const isSaveStarted = useRef(false);

  const rebaseValues = useEffectEvent(() => {
    const nextBaseline = createBaseline();
    if (isSaveStarted.current || isSame(nextBaseline, baseline)) return;
    form.setValues(applyDraft(createDraft(values, baseline), nextBaseline));
    setBaseline(nextBaseline);
  });
  useEffect(() => {
    if (cachedRecord) rebaseValues();
  }, [cachedRecord]);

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
    isSaveStarted.current = true;
    // The form renders `mutation.error`.
    mutation.mutateAsync(variables, { onSuccess }).then(discard, () => {
      isSaveStarted.current = false;
    });
  }

  return { form, baseline, isRestored, resetValues, startOver, saveAndDiscardDraft };
}
