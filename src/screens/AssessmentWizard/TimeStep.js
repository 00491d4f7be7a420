import { mdiTimerOutline } from '@mdi/js';
import { Notice } from '../../components/Notice';
import { PresetField } from '../../components/PresetField';
import { suggestedMinutes } from '../../domain/assessmentForm';
import { countOf } from '../../utils/words';

export function TimeStep({ form: { values, submitForm } }) {
  return (
    <>
      <PresetField
        name="timeLimitMin"
        label="Time limit in minutes"
        inputMode="numeric"
        presets={[10, 15, 20, 30, 45, 60, 90, 120]}
        unit="min"
        onSubmitEditing={submitForm}
      />
      <Notice
        icon={mdiTimerOutline}
        title={`About ${suggestedMinutes(values.questions)} min suits your ${countOf(values.questions.length, 'question')}`}
        message="The clock never pauses, and answers are submitted when it runs out. You can give one person extra time later."
      />
    </>
  );
}
