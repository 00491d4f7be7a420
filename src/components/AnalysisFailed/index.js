import { mdiAlertCircle } from '@mdi/js';
import { ANALYSIS_UNAVAILABLE } from '../../domain/engines';
import { Announcement } from '../Announcement';
import { Block } from '../Block';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export function AnalysisFailed({ cause, onRetry, busy }) {
  return (
    <Block role="alert">
      <Row>
        <Icon path={mdiAlertCircle} tone="bad" />
        <Text variant="value">{ANALYSIS_UNAVAILABLE}</Text>
      </Row>
      {cause ? <Text variant="caption">{cause}</Text> : null}
      {onRetry && (
        <Row>
          <Button compact kind="second" label="Retry" busy={busy} onPress={onRetry} />
        </Row>
      )}
      <Announcement message={ANALYSIS_UNAVAILABLE} />
    </Block>
  );
}
