import { mdiAccountCheck, mdiCloudCheck, mdiReplay, mdiTimerSand } from '@mdi/js';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Figures } from '../../components/Figures';
import { Icon } from '../../components/Icon';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VIDEO_ANALYSIS_NOTICE } from '../../data/videoAnalysisNotice';
import { MAX_ANSWER_SEC, RETAKES, THINK_SEC } from '../../domain/interviewTakes';
import { dueBadge } from '../../domain/invitations';
import { formatMoment } from '../../utils/time';
import { CameraCheck } from './CameraCheck';

const RULES = [
  {
    icon: mdiTimerSand,
    title: 'One question at a time',
    subtitle: 'Recording starts by itself when the thinking time ends. Closing the app does not pause it.',
  },
  { icon: mdiAccountCheck, title: 'A person decides', subtitle: VIDEO_ANALYSIS_NOTICE },
  {
    icon: mdiReplay,
    title: 'Interrupted? Go again',
    subtitle: 'One interrupted take per question is free. The recruiter sees that it happened.',
  },
  {
    icon: mdiCloudCheck,
    title: 'Works offline from here',
    subtitle:
      'Answers wait on this device and upload when they can. Any that come late are accepted, and marked.',
  },
];

/** The limits, and then the camera check. */
export function Briefing({ header, interview, question, onBegin }) {
  const [isChecking, setChecking] = useState(false);
  if (isChecking) return <CameraCheck header={header} question={question} onBegin={onBegin} />;
  const { jobTitle, employerName, dueAt, questions } = interview;
  return (
    <Screen header={header} footer={<Button label="Check my camera" onPress={() => setChecking(true)} />}>
      <Column center gap="sm">
        <Text variant="question" center>
          {jobTitle}
        </Text>
        <Text variant="caption" center>
          {employerName}
        </Text>
        {question.index > 0 ? (
          <Badge tone="good" label={`${question.index} of ${questions.length} answered`} />
        ) : (
          <Badge tone={dueBadge(dueAt).tone} label={`Due ${formatMoment(dueAt)}`} />
        )}
      </Column>
      <Block>
        <Figures
          items={[
            { value: questions.length, label: questions.length === 1 ? 'question' : 'questions' },
            { value: THINK_SEC, label: 's to think' },
            { value: MAX_ANSWER_SEC / 60, label: 'min each' },
            { value: RETAKES, label: 'retake' },
          ]}
        />
      </Block>
      <ListBlock>
        {RULES.map(({ icon, ...rule }) => (
          <ListRow key={rule.title} leading={<Icon path={icon} tone="gold" />} {...rule} />
        ))}
      </ListBlock>
    </Screen>
  );
}
