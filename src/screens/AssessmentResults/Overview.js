import { mdiAccountMultiplePlus, mdiContentCopy, mdiLockOutline, mdiShareVariant } from '@mdi/js';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Figures } from '../../components/Figures';
import { Notice } from '../../components/Notice';
import { ResultCard } from '../../components/ResultCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { settings } from '../../config/settings';
import { LINK_MODES } from '../../data/linkModes';
import { guestLinkFor } from '../../domain/guestLink';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';
import { formatMoment } from '../../utils/time';
import { Spread } from './Spread';

function WayIn({ assessment, isNew }) {
  const go = useGo();
  const { copy, share } = useShare();
  const params = { assessmentId: assessment.id };
  if (!assessment.is_open) {
    return (
      <Notice
        icon={mdiLockOutline}
        title="Closed to new starts"
        action={{ label: 'Reopen', onPress: () => go.to('AssessmentWizard', { ...params, reopen: 'yes' }) }}
      />
    );
  }
  if (assessment.mode === 'invite') {
    return (
      <Button
        compact
        label="Invite people"
        icon={mdiAccountMultiplePlus}
        onPress={() => go.to('AssessmentInvites', params)}
      />
    );
  }
  const link = guestLinkFor(settings.webOrigin, assessment.token);
  const buttons = (
    <Row wrap>
      <Button
        grow
        compact
        label="Copy link"
        icon={mdiContentCopy}
        onPress={() => copy(link, 'Link copied')}
      />
      <Button grow compact kind="second" label="Share" icon={mdiShareVariant} onPress={() => share(link)} />
    </Row>
  );
  if (!isNew) return buttons;
  return (
    <ResultCard tag="Your link is ready">
      <Text variant="code" center selectable>
        {link}
      </Text>
      {buttons}
    </ResultCard>
  );
}

export function Overview({ assessment, summary: { started, submitted, median, spread } }) {
  const closing = `${assessment.is_open ? 'closes' : 'closed'} ${formatMoment(assessment.expires_at)}`;
  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {assessment.title}
        </Text>
        <Text variant="caption">{`${LINK_MODES[assessment.mode].label} · ${closing}`}</Text>
      </Column>
      {started > 0 && (
        <Block>
          <Figures
            items={[
              { value: started.toLocaleString('en'), label: 'started' },
              { value: submitted.toLocaleString('en'), label: 'submitted' },
              { value: median === null ? '–' : `${median}%`, label: 'median' },
            ]}
          />
          <Spread counts={spread} />
        </Block>
      )}
      <WayIn assessment={assessment} isNew={!started} />
    </>
  );
}
