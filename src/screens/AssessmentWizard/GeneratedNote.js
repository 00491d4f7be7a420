import { mdiAlertOutline, mdiClose } from '@mdi/js';
import { Block } from '../../components/Block';
import { Column } from '../../components/Column';
import { EngineNote } from '../../components/EngineNote';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { countOf } from '../../utils/words';

export function GeneratedNote({ count, engine, notice, onDismiss }) {
  return (
    <Block role="status">
      <Row>
        <Column grow gap="xs">
          <Text variant="value">{`${countOf(count, 'question')} added`}</Text>
          <Text variant="caption">Check each question and its answers before you go on.</Text>
        </Column>
        <IconButton icon={mdiClose} tone="muted" label="Dismiss" onPress={onDismiss} />
      </Row>
      {notice ? (
        <Row>
          <Icon path={mdiAlertOutline} size={20} tone="gold" />
          <Text variant="caption" tone="gold" grow>
            {notice}
          </Text>
        </Row>
      ) : null}
      <EngineNote engine={engine} />
    </Block>
  );
}
