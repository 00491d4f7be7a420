import { setNestedObjectValues, useFormikContext } from 'formik';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Row } from '../../components/Row';
import { wrongParts } from '../../domain/jobForm';
import { nameParts } from './partNames';

export function SaveButtons({ isPublished, saving, onSave }) {
  const { values, errors, touched, setValues, setFormikState } = useFormikContext();
  const isPublishing = Boolean(saving.variables?.status);
  // The field at fault may be scrolled out of sight.
  const wrong = touched.status ? wrongParts(errors) : [];

  // The rules depend on the button, since a draft needs no skill.
  async function saveAs(status) {
    const wanted = { ...values, status };
    const problems = await setValues(wanted, true);
    setFormikState((state) => ({
      ...state,
      touched: { ...setNestedObjectValues(values, true), skills: true },
      submitCount: state.submitCount + 1,
    }));
    if (!wrongParts(problems).length) onSave(wanted, status === 'open' && !isPublished);
  }

  return (
    <>
      <ErrorNotice error={wrong.length ? { message: `Check ${nameParts(wrong)}.` } : saving.error} />
      {isPublished ? (
        <Button label="Save changes" busy={saving.isPending} onPress={() => saveAs('open')} />
      ) : (
        <Row wrap>
          <Button
            grow
            kind="quiet"
            label="Save draft"
            disabled={saving.isPending}
            busy={saving.isPending && !isPublishing}
            onPress={() => saveAs('draft')}
          />
          <Button
            grow
            label="Publish"
            disabled={saving.isPending}
            busy={saving.isPending && isPublishing}
            onPress={() => saveAs('open')}
          />
        </Row>
      )}
    </>
  );
}
