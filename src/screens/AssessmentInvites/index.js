import { mdiTrayArrowDown } from '@mdi/js';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { ExportStatus } from '../../components/ExportStatus';
import { Figures } from '../../components/Figures';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { MessageSheet } from '../../components/MessageSheet';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { inviteBadge, inviteDetails } from '../../domain/guestInvites';
import { useAssessmentInvites, useExportInvites, useInviteMessage } from '../../hooks/useAssessmentInvites';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';
import { InviteMenu } from './InviteMenu';
import { PeopleSheet } from './PeopleSheet';

const SEARCH_FROM_INVITES = 20;

function Progress({ summary, isOpen }) {
  return (
    <Block>
      <Figures
        items={['invited', 'started', 'submitted'].map((label) => ({ label, value: summary[label] }))}
      />
      <Text variant="caption" center>
        {isOpen
          ? 'Foothold sends no mail. Choose a person to send them their link.'
          : 'This assessment has closed.'}
      </Text>
    </Block>
  );
}

export function AssessmentInvites({ route }) {
  const { assessmentId } = route.params;
  const go = useGo();
  const sharing = useShare();
  const [search, setSearch] = useState('');
  const listDraft = useFormDraft(`invites/${assessmentId}`);
  const [editedList, setEditedList] = useState(null);
  const [{ isInviting, chosen, toMessage }, setSheet] = useState({});
  const query = useAssessmentInvites(assessmentId, search);
  const exporting = useExportInvites();
  const { assessment, summary } = query.data?.pages[0] ?? {};
  const messageFor = useInviteMessage(assessment);
  const closeSheet = () => setSheet({});
  const offerMessage = (invite) => setSheet({ toMessage: invite });
  const hasInvites = summary?.invited > 0;
  const invitePeople = assessment?.is_open && {
    label: 'Invite people',
    onPress: () => setSheet({ isInviting: true }),
  };

  function updateList(text) {
    setEditedList(text);
    listDraft.keep(text);
  }

  const header = (
    <>
      {assessment && <Text variant="heading">{assessment.title}</Text>}
      {hasInvites && <Progress summary={summary} isOpen={assessment.is_open} />}
      {(summary?.invited > SEARCH_FROM_INVITES || search !== '') && (
        <SearchField
          label="Name or e-mail"
          placeholder="Name or e-mail"
          value={search}
          onChange={setSearch}
        />
      )}
    </>
  );
  const exportLinks = {
    icon: mdiTrayArrowDown,
    label: 'Export links as CSV',
    disabled: exporting.isPending,
    onPress: () => exporting.mutate(assessment),
  };
  const nobodyYet = {
    message: invitePeople
      ? 'No invites yet. Each person gets a link of their own.'
      : 'This assessment has closed.',
    action: invitePeople,
  };
  return (
    <Screen
      scroll={false}
      header={
        <>
          <TopBar title="Invites" onBack={go.back} action={hasInvites && exportLinks} />
          <ExportStatus exporting={exporting} />
        </>
      }
      footer={hasInvites && invitePeople && <Button {...invitePeople} />}
    >
      <PagedList
        query={query}
        noun="invites"
        header={header}
        empty={hasInvites ? { message: 'Nobody matches.' } : nobodyYet}
        renderRow={({ items }) => (
          <ListBlock>
            {items.map((invite) => (
              <ListRow
                key={invite.id}
                title={invite.name ?? invite.email}
                subtitle={inviteDetails(invite)}
                trailing={<Badge {...inviteBadge(invite)} />}
                onPress={() => setSheet({ chosen: invite })}
              />
            ))}
          </ListBlock>
        )}
      />
      {isInviting && (
        <PeopleSheet
          assessmentId={assessmentId}
          text={editedList ?? listDraft.stored ?? ''}
          onChangeText={updateList}
          onMessage={offerMessage}
          onClose={closeSheet}
        />
      )}
      {chosen && <InviteMenu invite={chosen} onMessage={offerMessage} onClose={closeSheet} />}
      {toMessage && assessment && (
        <MessageSheet
          title="Send the link"
          message={messageFor(toMessage)}
          sharing={sharing}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
