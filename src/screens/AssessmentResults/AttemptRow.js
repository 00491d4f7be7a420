import { AttemptMark } from '../../components/AttemptMark';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { attemptInWords } from '../../domain/attemptWords';
import { identityBadge } from '../../domain/identityCheck';

export function AttemptRow({ attempt, onPress, onAddTime }) {
  const notes = [
    attemptInWords(attempt),
    identityBadge(attempt.identity_check)?.label,
    attempt.is_repeat && 'Repeated e-mail',
  ];
  return (
    <ListRow
      leading={<AttemptMark attempt={attempt} />}
      title={attempt.name}
      subtitle={notes.filter(Boolean).join('\n')}
      trailing={attempt.needs_review && <Badge tone="gold" label="Review" />}
      action={
        !attempt.submitted_at && (
          <Chip
            tone="info"
            label="Add time"
            spokenLabel={`Add time for ${attempt.name}`}
            onPress={onAddTime}
          />
        )
      }
      onPress={onPress}
    />
  );
}
