import { mdiContentCopy, mdiEmailOutline, mdiShareVariant } from '@mdi/js';
import { Block } from '../Block';
import { Button } from '../Button';
import { Fact } from '../Fact';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Offers a ready `message` of `{ to, subject, body }`. `sharing` is what useShare returns. */
export function MessageSheet({ title, message, sharing, onClose }) {
  const footer = (
    <>
      <Button label="Open in mail" icon={mdiEmailOutline} onPress={() => sharing.mail(message)} />
      <Row wrap>
        <Button
          grow
          compact
          kind="second"
          label="Share"
          icon={mdiShareVariant}
          onPress={() => sharing.share(message.body)}
        />
        <Button
          grow
          compact
          kind="quiet"
          label="Copy"
          icon={mdiContentCopy}
          onPress={() => sharing.copy(message.body, 'Message copied')}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="caption">Foothold sends no mail, so here is a message to send yourself.</Text>
      <Block>
        {message.to ? <Fact label="To" value={message.to} /> : null}
        <Text variant="value">{message.subject}</Text>
        <Text selectable>{message.body}</Text>
      </Block>
    </Sheet>
  );
}
