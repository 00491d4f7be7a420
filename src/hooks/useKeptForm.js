import { useFormik } from 'formik';
import { useEffect, useState } from 'react';

// An id or a status is set by the app, so it is no change of the person's.
const textOf = ({ id, status, ...values }) => JSON.stringify(values);

/**
 * A Formik form whose changes are kept in `draft`, a useFormDraft that has been read. It starts from the kept
 * values, or else from `makeValues()`, which `startOver` goes back to.
 */
export function useKeptForm({ stored, keep, discard }, makeValues, options) {
  const [fresh] = useState(makeValues);
  const [isRestored, setRestored] = useState(Boolean(stored));
  const form = useFormik({ initialValues: stored ?? fresh, ...options });
  const { values } = form;

  useEffect(() => {
    if (textOf(values) === textOf(fresh)) discard();
    else keep(values);
  }, [values, fresh, keep, discard]);

  function startOver() {
    form.resetForm({ values: fresh });
    setRestored(false);
  }

  return { form, isRestored, startOver };
}
