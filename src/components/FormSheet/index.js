import { Formik } from 'formik';
import { useState } from 'react';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorNotice } from '../ErrorNotice';
import { Sheet } from '../Sheet';

/** A short form in a sheet. `onSubmit` gets the schema's cleaned values; `saving` is the mutation that it starts. */
export function FormSheet({
  schema,
  initialValues,
  submitLabel,
  saving,
  onSubmit,
  onClose,
  below,
  children,
  ...sheet
}) {
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={(values) => void onSubmit(schema.cast(values))}
    >
      {(form) =>
        isConfirmingDiscard ? (
          <ConfirmSheet
            title="Discard your changes?"
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={onClose}
            onClose={() => setConfirmingDiscard(false)}
          />
        ) : (
          <Sheet
            onClose={form.dirty ? () => setConfirmingDiscard(true) : onClose}
            busy={saving.isPending}
            footer={
              <>
                <ErrorNotice error={saving.error} />
                <Button label={submitLabel} busy={saving.isPending} onPress={form.submitForm} />
                {below}
              </>
            }
            {...sheet}
          >
            {children(form)}
          </Sheet>
        )
      }
    </Formik>
  );
}
