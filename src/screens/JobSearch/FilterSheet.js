import { Formik } from 'formik';
import { Fragment, useRef } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { filterSchema, NO_FILTERS } from '../../domain/jobSearch';
import { parseSalaryFields, formatSalaryFields } from '../../domain/salary';
import { FILTER_PARTS } from './filterParts';

/** Edits one `part` of the filters, or 'all' of them. */
export function FilterSheet({ part, search, onApply, onClose }) {
  // Formik is inside the sheet's deferred content, so that it does not delay the first paint.
  const formRef = useRef(null);
  const parts = part === 'all' ? Object.values(FILTER_PARTS) : [FILTER_PARTS[part]];

  function apply(filters) {
    const names = parts.flatMap(({ holds }) => holds);
    onApply(Object.fromEntries(names.map((name) => [name, filters[name]])));
    onClose();
  }

  const footer = (
    <Row wrap>
      <Button grow kind="quiet" label="Clear" onPress={() => apply(NO_FILTERS)} />
      <Button grow label="Show jobs" onPress={() => formRef.current.submitForm()} />
    </Row>
  );
  return (
    <Sheet title={FILTER_PARTS[part]?.title ?? 'Filters'} onClose={onClose} footer={footer}>
      <Formik
        innerRef={formRef}
        initialValues={formatSalaryFields(search)}
        validationSchema={filterSchema}
        onSubmit={(values) => apply(parseSalaryFields(filterSchema.cast(values)))}
      >
        <>
          {parts.map(({ title, fields }) => (
            <Fragment key={title}>{fields}</Fragment>
          ))}
        </>
      </Formik>
    </Sheet>
  );
}
