import { mdiCalendarClock, mdiCalendarPlus, mdiLinkVariant, mdiMapMarker } from '@mdi/js';
import { slotBadge } from '../../data/slotLabels';
import { meetingLink } from '../../domain/slots';
import { dotted } from '../../utils/dotted';
import { formatMoment } from '../../utils/time';
import { Badge } from '../Badge';
import { Block } from '../Block';
import { Button } from '../Button';
import { Disc } from '../Disc';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';

/** When and where an interview is, for either side. `actions` is what useSlotActions returns. */
export function SlotCard({ slot, actions }) {
  const hasLink = Boolean(meetingLink(slot));
  return (
    <Block>
      <ListRow
        leading={<Disc icon={mdiCalendarClock} plain={slot.status !== 'scheduled'} />}
        title={formatMoment(slot.startsAt)}
        subtitle={dotted(`Interview for ${slot.jobTitle}`, slot.employerName)}
      />
      <Row wrap>
        <Badge {...slotBadge(slot)} />
        <Badge label={`${slot.durationMin} min`} />
      </Row>
      {slot.place ? (
        <Row>
          <Icon path={hasLink ? mdiLinkVariant : mdiMapMarker} size={20} tone="muted" />
          <Text variant="caption" tone="text" selectable grow>
            {slot.place}
          </Text>
        </Row>
      ) : null}
      {slot.status === 'scheduled' && (
        <Row wrap>
          <Button
            grow
            compact
            kind="raised"
            label="Add to calendar"
            icon={hasLink ? null : mdiCalendarPlus}
            onPress={() => actions.addToCalendar(slot)}
          />
          {hasLink && <Button grow compact kind="second" label="Join" onPress={() => actions.join(slot)} />}
        </Row>
      )}
    </Block>
  );
}
