import { useFormikContext } from 'formik';
import { useState } from 'react';
import { waitForPaint } from '../../utils/waitForPaint';
import { Button } from '../Button';

/** Submits the enclosing Formik form. Its spinner paints before validation re-renders the form. */
export function SubmitButton({ label }) {
  const { isSubmitting, submitForm } = useFormikContext();
  const [isAwaitingPaint, setAwaitingPaint] = useState(false);

  async function submitAfterPaint() {
    setAwaitingPaint(true);
    await waitForPaint();
    setAwaitingPaint(false);
    submitForm();
  }

  return <Button label={label} busy={isAwaitingPaint || isSubmitting} onPress={submitAfterPaint} />;
}
