import { FormikProvider, useFormik } from 'formik';
import { Fragment } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { filterSchema, NO_FILTERS } from '../../domain/jobSearch';
import { parseSalaryFields, formatSalaryFields } from '../../domain/salary';
import { FILTER_PARTS } from './filterParts';

/** Edits one `part` of the filters, or 'all' of them. */
export function FilterSheet({ part, search, onApply, onClose }) {
  const parts = part === 'all' ? Object.values(FILTER_PARTS) : [FILTER_PARTS[part]];

  function apply(filters) {
    const names = parts.flatMap(({ holds }) => holds);
    onApply(Object.fromEntries(names.map((name) => [name, filters[name]])));
    onClose();
  }

  const form = useFormik({
    initialValues: formatSalaryFields(search),
    validationSchema: filterSchema,
    onSubmit: (values) => apply(parseSalaryFields(filterSchema.cast(values))),
  });

  const footer = (
    <Row wrap>
      <Button grow kind="quiet" label="Clear" onPress={() => apply(NO_FILTERS)} />
      <Button grow label="Show jobs" onPress={form.submitForm} />
    </Row>
  );
  return (
    <Sheet title={FILTER_PARTS[part]?.title ?? 'Filters'} onClose={onClose} footer={footer}>
      <FormikProvider value={form}>
        {parts.map(({ title, fields }) => (
          <Fragment key={title}>{fields}</Fragment>
        ))}
      </FormikProvider>
    </Sheet>
  );
}
