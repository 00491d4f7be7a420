import { FormikContext } from 'formik';
import { use, useEffect, useEffectEvent } from 'react';
import { ScrollIntoViewContext } from '../ScrollArea';

/** Scrolls a field into view if it has an `error` when a submit ends. Errors raised by typing do not scroll. */
export function ScrollToError({ fieldRef, error }) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const { submitCount, isSubmitting } = use(FormikContext) ?? {};
  const scrollIfInvalid = useEffectEvent(() => {
    if (error) scrollIntoView?.(fieldRef.current);
  });
  useEffect(() => {
    if (submitCount && !isSubmitting) scrollIfInvalid();
  }, [submitCount, isSubmitting]);
  return null;
}
