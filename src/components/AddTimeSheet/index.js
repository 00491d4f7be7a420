import { useState } from 'react';
import { addedTimeForm } from '../../domain/assessmentNumbers';
import { FormSheet } from '../FormSheet';
import { PresetField } from '../PresetField';
import { Text } from '../Text';

/** `adding` is what useAddAttemptTime returns. */
export function AddTimeSheet({ attempt, adding, onClose }) {
  // A retry must count from the same deadline, even if a refresh has brought the new one.
  const [seen] = useState(attempt);
  const close = () => {
    adding.reset();
    onClose();
  };
  return (
    <FormSheet
      title="Add time"
      schema={addedTimeForm}
      initialValues={{ minutes: '10' }}
      submitLabel="Add time"
      saving={adding}
      onSubmit={({ minutes }) => adding.mutate({ attempt: seen, minutes }, { onSuccess: close })}
      onClose={close}
    >
      {({ submitForm }) => (
        <>
          <Text>{`${attempt.name} sees the longer clock within 15 seconds.`}</Text>
          <PresetField
            name="minutes"
            label="Minutes to add"
            inputMode="numeric"
            presets={[5, 10, 15, 30]}
            unit="min"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
