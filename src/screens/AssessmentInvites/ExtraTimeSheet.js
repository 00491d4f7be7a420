import { FormSheet } from '../../components/FormSheet';
import { PresetField } from '../../components/PresetField';
import { extraTimeForm } from '../../domain/assessmentNumbers';
import { useSetExtraTime } from '../../hooks/useAssessmentInvites';

export function ExtraTimeSheet({ invite, name, onClose }) {
  const saving = useSetExtraTime();
  return (
    <FormSheet
      title="Extra time"
      schema={extraTimeForm}
      initialValues={{ minutes: String(invite.extra_minutes) }}
      submitLabel="Save"
      saving={saving}
      onSubmit={({ minutes }) => saving.mutate({ inviteId: invite.id, minutes }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {({ submitForm }) => (
        <PresetField
          name="minutes"
          label="Extra minutes"
          hint={`Added to the time limit for ${name} alone.`}
          inputMode="numeric"
          presets={[0, 10, 15, 30, 60]}
          unit="min"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}
