import { FormikProvider } from 'formik';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RestoredNotice } from '../../components/RestoredNotice';
import { Screen } from '../../components/Screen';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { space } from '../../styles/theme';
import { DeliveryStep } from './DeliveryStep';
import { QuestionsStep } from './QuestionsStep';
import { RoleStep } from './RoleStep';
import { TimeStep } from './TimeStep';
import { useWizard } from './useWizard';

const STEPS = [
  { heading: 'What is it for?', Step: RoleStep },
  { heading: 'What will you ask?', Step: QuestionsStep },
  { heading: 'How long do they get?', Step: TimeStep },
  { heading: 'Who can take it?', Step: DeliveryStep },
];

function finishLabel({ savedExpiresAt, mode }) {
  if (savedExpiresAt) return 'Save changes';
  return mode === 'invite' ? 'Create assessment' : 'Create link';
}

export function WizardForm({ title, jobs, draft, startingValues, onSaved, onPreview }) {
  const { form, saving, isRestored, linkRemovalPrompt, stepBack, startOver } = useWizard(
    draft,
    startingValues,
    onSaved,
  );
  const scrollRef = useRef(null);
  const { step } = form.values;
  const { heading, Step } = STEPS[step];
  const isLast = step === STEPS.length - 1;

  useHardwareBack(stepBack);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const header = (
    <View style={styles.header}>
      <TopBar title={title} onBack={stepBack} />
      <StepBar step={step + 1} of={STEPS.length} />
    </View>
  );
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      {isLast && <Button kind="quiet" label="Preview as a guest" onPress={onPreview} />}
      <Button
        label={isLast ? finishLabel(form.values) : 'Next'}
        busy={saving.isPending}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen header={header} footer={footer} scrollRef={scrollRef}>
        <Text variant="title" center aria-live="polite" style={styles.heading}>
          {heading}
        </Text>
        <Announcement message={heading} />
        {isRestored && <RestoredNotice onDiscard={startOver} />}
        <Step form={form} jobs={jobs} />
      </Screen>
      {linkRemovalPrompt && (
        <ConfirmSheet
          title="Stop the shared link?"
          message="With per-candidate invites, the link that you shared starts nothing more. Whoever has started keeps their time."
          confirmLabel="Save and stop the link"
          {...linkRemovalPrompt}
        />
      )}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  heading: { paddingTop: space.sm, paddingBottom: space.xs },
});
