import { Meter } from '../Meter';
import { Row } from '../Row';
import { Text } from '../Text';

export function StepBar({ step, of, noun = 'Step' }) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${noun} ${step} of ${of}`}
      aria-valuemin={0}
      aria-valuenow={step}
      aria-valuemax={of}
    >
      <Meter share={step / of} />
      <Text variant="label">{`${step} / ${of}`}</Text>
    </Row>
  );
}
