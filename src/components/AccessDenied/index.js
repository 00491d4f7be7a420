import { useState } from 'react';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Column } from '../Column';
import { Disc } from '../Disc';
import { ListBlock } from '../ListBlock';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Why a permission is needed, and the way to give it. `settings` comes from useDeviceSettings. */
export function AccessDenied({ icon, title, message, settings, onRetry }) {
  const [showsSteps, setShowsSteps] = useState(false);
  return (
    <Column center role="alert">
      <Announcement message={title} />
      <Disc icon={icon} size={56} />
      <Text variant="heading" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
      <Row wrap center>
        <Button
          compact
          kind="second"
          label="Open settings"
          onPress={settings.open ?? (() => setShowsSteps(true))}
        />
        <Button compact kind="raised" label="Try again" onPress={onRetry} />
      </Row>
      {showsSteps && (
        <Sheet title="In your browser" onClose={() => setShowsSteps(false)}>
          <ListBlock>
            {settings.steps.map((step, index) => (
              <ListRow key={step} leading={<Disc text={index + 1} size={36} />} title={step} />
            ))}
          </ListBlock>
        </Sheet>
      )}
    </Column>
  );
}
