import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { PickerField } from '../../components/PickerField';
import { dotted } from '../../utils/dotted';
import { getInitials } from '../../utils/words';
import { ApplicantSheet } from './ApplicantSheet';

/** Whom the interview is with, and for which job. */
export function ApplicantPicker({ isFixed }) {
  const { values, errors, touched, setValues } = useFormikContext();
  const { candidateName, jobTitle } = values;
  const [isOpen, setOpen] = useState(false);

  function choose({ id, name, job_title }) {
    setValues({ ...values, applicationId: id, candidateName: name, jobTitle: job_title });
    setOpen(false);
  }

  if (isFixed) {
    return (
      <Block>
        <ListRow
          leading={<Disc text={getInitials(candidateName)} />}
          title={candidateName}
          subtitle={jobTitle}
        />
      </Block>
    );
  }
  return (
    <>
      <PickerField
        label="Candidate"
        chosen={candidateName && dotted(candidateName, jobTitle)}
        placeholder="Choose a candidate"
        error={touched.applicationId && errors.applicationId}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ApplicantSheet value={values.applicationId} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
