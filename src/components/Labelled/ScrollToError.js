import { FormikContext } from 'formik';
import { use, useEffect } from 'react';
import { ScrollIntoViewContext } from '../ScrollArea';

/** Scrolls an invalid field into view when its error appears, and after each further submit. */
export function ScrollToError({ fieldRef }) {
  const scrollIntoView = use(ScrollIntoViewContext);
  const submitCount = use(FormikContext)?.submitCount;
  useEffect(() => {
    scrollIntoView?.(fieldRef.current);
  }, [scrollIntoView, fieldRef, submitCount]);
  return null;
}
