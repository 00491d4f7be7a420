import { Row } from '../Row';
import { Text } from '../Text';

export function Fact({ label, value }) {
  return (
    <Row spread wrap gap="xs" accessible>
      <Text variant="label">{label}</Text>
      <Text variant="value" selectable>
        {value}
      </Text>
    </Row>
  );
}
