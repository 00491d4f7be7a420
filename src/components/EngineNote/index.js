import { mdiCreation } from '@mdi/js';
import { engineInWords } from '../../domain/engines';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** Says which engine made a result: "Scored by the built-in engine". */
export function EngineNote({ engine, verb = 'Made', center }) {
  if (!engine) return null;
  return (
    <Row gap="xs" center={center}>
      <Icon path={mdiCreation} size={14} tone="muted" />
      <Text variant="small">{`${verb} by ${engineInWords(engine)}`}</Text>
    </Row>
  );
}
