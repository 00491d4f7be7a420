import { mdiTimerOutline } from '@mdi/js';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { PresetField } from '../../components/PresetField';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { suggestedMinutes, timeLimitIn } from '../../domain/assessmentForm';
import { MAX_MINUTES } from '../../domain/assessmentNumbers';
import { countOf } from '../../utils/words';

export function TimeStep({ form: { values, submitForm } }) {
  const minutes = timeLimitIn(values);
  return (
    <>
      <Column center aria-hidden>
        <Ring size={148} share={(minutes ?? 0) / MAX_MINUTES}>
          <Text variant="hero">{minutes ?? '–'}</Text>
          <Text variant="label">min</Text>
        </Ring>
      </Column>
      <PresetField
        name="timeLimitMin"
        label="Time limit in minutes"
        inputMode="numeric"
        presets={[15, 30, 45, 60]}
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
