import { slotBadge } from '../../data/slotLabels';
import { dotted } from '../../utils/dotted';
import { formatClock, formatMoment } from '../../utils/time';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

/** An interview in a recruiter's list: by its candidate, or by its date with `showDay`. */
export function SlotRow({ slot, showDay, onPress }) {
  return (
    <ListRow
      leading={!showDay && <Text variant="button">{formatClock(slot.startsAt)}</Text>}
      title={showDay ? formatMoment(slot.startsAt) : slot.candidateName}
      subtitle={dotted(slot.jobTitle, `${slot.durationMin}\u00a0min`)}
      trailing={<Badge {...slotBadge(slot)} />}
      onPress={onPress}
    />
  );
}
