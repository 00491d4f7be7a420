import { mdiCrosshairsGps } from '@mdi/js';
import { useFormikContext } from 'formik';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { JOB_LIMITS } from '../../domain/jobLimits';
import { useDeviceCity } from '../../hooks/useDeviceCity';

export function LocationFields() {
  const { values, setFieldValue, submitForm } = useFormikContext();
  const locating = useDeviceCity();
  const fillInCity = () => locating.mutate(null, { onSuccess: (city) => setFieldValue('location', city) });
  return (
    <>
      <FormField
        name="location"
        label="City or region"
        placeholder="Anywhere"
        autoCorrect={false}
        maxLength={JOB_LIMITS.maxLocationChars}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={locating.error} message="Type a city instead." />
      <Button
        compact
        kind="quiet"
        label="Use my location"
        icon={mdiCrosshairsGps}
        busy={locating.isPending}
        onPress={fillInCity}
      />
      <Choice
        role="checkbox"
        title="Only remote jobs"
        selected={values.remote}
        onPress={() => setFieldValue('remote', !values.remote)}
      />
    </>
  );
}
