import { useState } from 'react';
import { JobPickerSheet } from '../JobPickerSheet';
import { PickerField } from '../PickerField';

/** A form's choice of one of the recruiter's jobs. It takes JobPickerSheet's props. */
export function JobPicker(sheet) {
  const [isOpen, setOpen] = useState(false);
  const job = sheet.query.data?.find(({ id }) => id === sheet.value);
  return (
    <>
      <PickerField
        label="Job"
        chosen={job?.title}
        placeholder={sheet.noneLabel ?? 'Choose a job'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <JobPickerSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
