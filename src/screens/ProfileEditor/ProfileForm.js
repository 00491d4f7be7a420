import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { FormSkills } from '../../components/FormSkills';
import { Labelled } from '../../components/Labelled';
import { Screen } from '../../components/Screen';
import { useToast } from '../../context/ToastContext';
import { EDUCATION_OPTIONS } from '../../data/education';
import { MAX_PROFILE_SKILLS, profileSchema, profileValues } from '../../domain/profileForm';
import { useGo } from '../../hooks/useGo';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveProfile } from '../../hooks/useProfile';

export function ProfileForm({ header, profile, draft: { stored, keep, discard } }) {
  const go = useGo();
  const toast = useToast();
  const saving = useSaveProfile();
  const [saved] = useState(() => profileValues(profile));
  const form = useFormik({ initialValues: stored ?? saved, validationSchema: profileSchema, onSubmit: save });
  const { values, setFieldValue } = form;
  const isChanged = JSON.stringify(values) !== JSON.stringify(saved);
  const guard = useLeaveGuard(isChanged);
  useEffect(() => void (isChanged ? keep(values) : discard()), [isChanged, values, keep, discard]);

  function save(typed) {
    saving.mutate(profileSchema.cast(typed), {
      onSuccess() {
        discard();
        guard.release();
        toast('Profile saved');
        go.to('ProfileResume');
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button label="Save profile" busy={saving.isPending} onPress={form.submitForm} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen header={header} footer={footer}>
        <FormField name="headline" label="Headline" placeholder="What you do, in a line" />
        <FormField name="location" label="Location" placeholder="City or region" autoCapitalize="words" />
        <FormField name="experience_years" label="Years of experience" placeholder="0" inputMode="decimal" />
        <Labelled label="Highest education">
          <ChipGroup
            label="Highest education"
            options={EDUCATION_OPTIONS}
            value={values.education_level}
            onChange={(level) => setFieldValue('education_level', level)}
          />
        </Labelled>
        <FormSkills hint="Your skills are marked on the jobs that ask for them." max={MAX_PROFILE_SKILLS} />
        {guard.question && (
          <ConfirmSheet
            title="Discard your changes?"
            message="Your profile stays as it was."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={() => discard().then(guard.question.onConfirm)}
            onClose={guard.question.onClose}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
