import { mdiCardAccountDetails, mdiCloudCheck, mdiMicrophone, mdiTimerOutline } from '@mdi/js';
import { memo } from 'react';
import { Block } from '../../components/Block';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Figures } from '../../components/Figures';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Rule } from '../../components/Rule';
import { Text } from '../../components/Text';
import { WarmText } from '../../components/WarmText';
import { questionKindNames } from '../../data/questionKinds';
import { formatDay, formatZonedClock } from '../../utils/time';

const LARGE_TITLE_CHARS = 48;

const IDENTITY_NOTES = {
  waiting: 'Your photo ID and a selfie',
  consented: 'Your two photos are ready',
  declined: 'Skipped, so a person will check',
  no_camera: 'No camera, so a person will check',
};

const Point = ({ icon, chip, ...row }) => (
  <ListRow
    leading={<Icon path={icon} size={22} tone="gold" />}
    action={chip && <Chip tone="info" {...chip} />}
    {...row}
  />
);

const kindsInWords = (kinds) =>
  Object.entries(questionKindNames)
    .filter(([kind]) => kinds[kind])
    .map(([kind, name]) => `${kinds[kind]} ${name.toLowerCase()}`.replaceAll(' ', '\u00a0'))
    .join(' · ');

/** Who asks, for what, and what to know before the clock starts. */
export const Briefing = memo(function Briefing({ link, identity, onOpen }) {
  const { spoken } = link.kinds;
  return (
    <>
      <Column gap="xs">
        <WarmText center>{`${link.employerName} invites you`}</WarmText>
        <Text variant={link.title.length > LARGE_TITLE_CHARS ? 'section' : 'title'} center>
          {link.title}
        </Text>
      </Column>
      <Block>
        <Figures
          items={[
            { value: link.timeLimitMin, label: 'minutes' },
            { value: link.questionCount, label: link.questionCount === 1 ? 'question' : 'questions' },
            {
              value: formatDay(link.closesAt).toUpperCase(),
              label: `closes ${formatZonedClock(link.closesAt)}`,
            },
          ]}
        />
        <Text variant="small" center>
          {kindsInWords(link.kinds)}
        </Text>
        <Rule />
        <Point icon={mdiCloudCheck} title="Answers save as you go" subtitle="Even if your connection drops" />
        <Point
          icon={mdiTimerOutline}
          title="The clock does not pause"
          subtitle="At zero we submit what you have"
        />
        {spoken ? (
          <Point
            icon={mdiMicrophone}
            title={spoken === 1 ? 'One spoken answer' : `${spoken} spoken answers`}
            subtitle="Check your microphone first"
            chip={{ label: 'Test', spokenLabel: 'Test your microphone', onPress: () => onOpen('microphone') }}
          />
        ) : null}
        {link.isVerified && (
          <Point
            icon={mdiCardAccountDetails}
            title="Face check"
            subtitle={IDENTITY_NOTES[identity ?? 'waiting']}
            chip={
              identity && {
                label: 'Redo',
                spokenLabel: 'Redo the face check',
                onPress: () => onOpen('identity'),
              }
            }
          />
        )}
      </Block>
    </>
  );
});
