import { mdiCheck, mdiClose } from '@mdi/js';
import { findingWords, identityBadge, keepingNote, PHOTO_KINDS } from '../../domain/identityCheck';
import { Badge } from '../Badge';
import { Block } from '../Block';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { Loaded } from '../Loaded';
import { Row } from '../Row';
import { Text } from '../Text';
import { PhotoPair } from './PhotoPair';

const VERDICTS = [
  { status: 'failed', isSamePerson: false, label: 'Fail', icon: mdiClose, kind: 'raised' },
  { status: 'passed', isSamePerson: true, label: 'Pass', icon: mdiCheck, kind: 'second' },
];

function Verdicts({ status, decision }) {
  return (
    <Row wrap>
      {VERDICTS.filter((verdict) => verdict.status !== status).map(({ isSamePerson, label, icon, kind }) => (
        <Button
          key={label}
          compact
          grow
          kind={status === 'review' ? kind : 'raised'}
          icon={icon}
          label={status === 'review' ? label : `${label} instead`}
          busy={decision.isPending && decision.variables === isSamePerson}
          disabled={decision.isPending}
          onPress={() => decision.mutate(isSamePerson)}
        />
      ))}
    </Row>
  );
}

function Check({ check, photos, decision }) {
  const { title, advice } = findingWords(check);
  const kinds = PHOTO_KINDS.filter((kind) => check.photo_keys[kind]);
  const note = keepingNote(check);
  return (
    <Block role="group" aria-label="Identity check">
      <ListRow title={title} trailing={<Badge {...identityBadge(check.status)} />} />
      {advice ? <Text variant="caption">{advice}</Text> : null}
      {kinds.length > 0 && <PhotoPair kinds={kinds} photos={photos} />}
      {check.can_decide && <Verdicts status={check.status} decision={decision} />}
      <ErrorNotice error={decision.error} />
      {note ? <Text variant="small">{note}</Text> : null}
    </Block>
  );
}

/** The face check's finding, both photos and the recruiter's decision. `review` comes from useIdentityReview. */
export function IdentityReview({ review }) {
  return (
    <Loaded query={review.check} rows={1}>
      {(check) => <Check {...review} check={check} />}
    </Loaded>
  );
}
