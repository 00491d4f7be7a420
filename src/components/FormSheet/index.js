import { Formik } from 'formik';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Sheet } from '../Sheet';

/** A short form in a sheet. `onSubmit` gets the schema's cleaned values; `saving` is the mutation that it starts. */
export function FormSheet({
  schema,
  initialValues,
  submitLabel,
  saving,
  onSubmit,
  below,
  children,
  ...sheet
}) {
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={(values) => void onSubmit(schema.cast(values))}
    >
      {(form) => (
        <Sheet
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
      )}
    </Formik>
  );
}
