import { useState } from 'react';
import { getUploadBadge } from '../../data/uploadBadges';
import { describeUpload } from '../../domain/uploads';
import { Announcement } from '../Announcement';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Column } from '../Column';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListBlock } from '../ListBlock';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';

function adviceFor(entries) {
  if (entries.some(({ isStored, value }) => !isStored || value.recording?.isKept === false)) {
    return 'This device has no room for a copy. Keep Foothold open until everything has arrived.';
  }
  return 'Safe on this device until it arrives. With no connection, it waits and carries on by itself.';
}

/** Entries of useUploads' queue, with the way out of a refusal. It draws nothing when there are none. */
export function WaitingUploads({ uploads, only = () => true }) {
  const [doomed, setDoomed] = useState(null);
  const entries = uploads.entries.filter(({ value }) => only(value));
  if (!entries.length) return null;
  const isSending = entries.some(({ isRefused }) => !isRefused);

  function discard() {
    uploads.discard(doomed);
    setDoomed(null);
  }

  return (
    <>
      <ListBlock>
        {entries.map((entry) => (
          <Column key={entry.id} gap="sm">
            <ListRow {...describeUpload(entry.value)} trailing={<Badge {...getUploadBadge(entry)} />} />
            {entry.isRefused && (
              <>
                <Text role="alert">{entry.error.message}</Text>
                <Announcement message={entry.error.message} />
                <Row wrap>
                  <Button compact grow kind="second" label="Retry" onPress={uploads.retryRefused} />
                  <Button compact grow kind="raised" label="Discard" onPress={() => setDoomed(entry)} />
                </Row>
              </>
            )}
          </Column>
        ))}
        {isSending && <Text variant="caption">{adviceFor(entries)}</Text>}
      </ListBlock>
      {doomed && (
        <ConfirmSheet
          title="Discard this?"
          message={`“${describeUpload(doomed.value).title}” will be removed from this device without being sent.`}
          confirmLabel="Discard for good"
          cancelLabel="Keep it"
          onConfirm={discard}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}
