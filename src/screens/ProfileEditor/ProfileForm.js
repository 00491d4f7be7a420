import { FormikProvider } from 'formik';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormChips } from '../../components/FormChips';
import { FormField } from '../../components/FormField';
import { FormSkills } from '../../components/FormSkills';
import { RestoredNotice } from '../../components/RestoredNotice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../context/ToastContext';
import { EDUCATION_OPTIONS } from '../../data/education';
import { createFormDraft } from '../../domain/formDraft';
import { MAX_PROFILE_SKILLS, profileSchema, profileValues } from '../../domain/profileForm';
import { useGo } from '../../hooks/useGo';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useSaveProfile } from '../../hooks/useProfile';

export function ProfileForm({ header, profile, draft }) {
  const go = useGo();
  const toast = useToast();
  const saving = useSaveProfile();
  const { form, baseline, isRestored, startOver, saveAndDiscardDraft } = useKeptForm(
    draft,
    () => profileValues(profile),
    {
      cachedRecord: profile,
      validationSchema: profileSchema,
      onSubmit: saveEditedColumns,
    },
  );

  function leaveAfterSave() {
    toast('Profile saved');
    go.to('ProfileResume');
  }

  // `profile` may come from the cache, so sending an unedited column could revert a newer value.
  function saveEditedColumns(values) {
    const edits = createFormDraft(values, baseline);
    if (!edits) return leaveAfterSave();
    const columns = Object.entries(profileSchema.cast(values)).filter(([name]) => name in edits);
    return saveAndDiscardDraft(saving, Object.fromEntries(columns), leaveAfterSave);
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
        {isRestored && <RestoredNotice onDiscard={startOver} />}
        <FormField name="headline" label="Headline" placeholder="What you do, in a line" />
        <FormField name="location" label="Location" placeholder="City or region" autoCapitalize="words" />
        <FormField name="experience_years" label="Years of experience" placeholder="0" inputMode="decimal" />
        <FormChips name="education_level" label="Highest education" options={EDUCATION_OPTIONS} />
        <FormSkills hint="Your skills are marked on the jobs that ask for them." max={MAX_PROFILE_SKILLS} />
      </Screen>
    </FormikProvider>
  );
}
