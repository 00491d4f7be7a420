import { mdiAlertOutline, mdiCheckCircle } from '@mdi/js';
import { useDeferredValue, useMemo } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Field } from '../../components/Field';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { readInviteList } from '../../domain/inviteList';
import { useInviteGuests } from '../../hooks/useAssessmentInvites';
import { countOf } from '../../utils/words';

const SHOWN_AT_MOST = 10;

const peopleCount = (count) => countOf(count, 'person', 'people');

function outcomeOf({ created }, { people }) {
  const held = people.length - created;
  return [
    created > 0 && `${peopleCount(created)} invited`,
    held > 0 && `${peopleCount(held)} already had an invite`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function PeopleSheet({ assessmentId, text, onChangeText, onMessage, onClose }) {
  const toast = useToast();
  const inviting = useInviteGuests();
  const settledText = useDeferredValue(text);
  const { people, unread, problem } = useMemo(() => readInviteList(settledText), [settledText]);

  // What could not be read stays in the box, to be corrected.
  function finish(reply, request) {
    onChangeText(unread.join('\n'));
    if (unread.length) return;
    toast(outcomeOf(reply, request));
    if (reply.created === 1 && people.length === 1) onMessage(reply.invites[0]);
    else onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={inviting.error} />
      <Button
        label={people.length ? `Invite ${peopleCount(people.length)}` : 'Invite'}
        disabled={!people.length || Boolean(problem)}
        busy={inviting.isPending}
        onPress={() =>
          inviting.mutate({ assessmentId, people: readInviteList(text).people }, { onSuccess: finish })
        }
      />
    </>
  );
  return (
    <Sheet title="Invite people" busy={inviting.isPending} onClose={onClose} footer={footer}>
      {inviting.data && (
        <Notice
          tinted
          tone="good"
          icon={mdiCheckCircle}
          title={outcomeOf(inviting.data, inviting.variables)}
        />
      )}
      <Field
        multiline
        label="People"
        kind="verbatim"
        placeholder={'Name <name@example.com>\nanother@example.com'}
        hint="Type them, or paste from your mail app or a spreadsheet."
        error={problem}
        readOnly={inviting.isPending}
        value={text}
        onChangeText={onChangeText}
      />
      {unread.length > 0 && (
        <Notice
          tinted
          icon={mdiAlertOutline}
          title={`${countOf(unread.length, 'entry has', 'entries have')} no usable e-mail`}
          message={unread.slice(0, SHOWN_AT_MOST).join('\n')}
        />
      )}
      {people.length > 0 && (
        <ListBlock>
          {people.slice(0, SHOWN_AT_MOST).map(({ name, email }) => (
            <ListRow key={email} title={name ?? email} subtitle={name && email} />
          ))}
          {people.length > SHOWN_AT_MOST && (
            <Text variant="caption">{`and ${people.length - SHOWN_AT_MOST} more`}</Text>
          )}
        </ListBlock>
      )}
    </Sheet>
  );
}
