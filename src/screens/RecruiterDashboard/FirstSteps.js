import { mdiBriefcaseOutline, mdiCheck, mdiFileSearchOutline, mdiTimerOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Mark } from '../../components/Mark';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { space } from '../../styles/theme';
import { getFirstName } from '../../utils/words';

function Step({ icon, screen, isDone, title, subtitle }) {
  const go = useGo();
  return (
    <ListRow
      leading={<Disc icon={icon} plain={isDone} />}
      title={title}
      subtitle={!isDone && subtitle}
      trailing={isDone && <Badge label="Done" tone="good" icon={mdiCheck} />}
      onPress={() => go.to(screen)}
    />
  );
}

export function FirstSteps({ hasPosted, hasAssessments }) {
  const { name } = useAccount();
  return (
    <>
      {!hasPosted && (
        <Column center gap="sm" style={styles.welcome}>
          <Mark size={64} />
          <Text variant="title" center>{`Welcome, ${getFirstName(name)}`}</Text>
          <Text tone="muted" center>
            Your applicants and interviews will gather here.
          </Text>
        </Column>
      )}
      <Section title="First steps">
        <ListBlock>
          <Step
            icon={mdiBriefcaseOutline}
            title="Post your first job"
            subtitle="Write it, upload it or have it drafted"
            screen={hasPosted ? 'RecruiterJobs' : 'JobEditor'}
            isDone={hasPosted}
          />
          <Step
            icon={mdiTimerOutline}
            title="Build an assessment"
            subtitle="Anyone can take it from a link, with no account"
            screen={hasAssessments ? 'Assessments' : 'AssessmentWizard'}
            isDone={hasAssessments}
          />
          <Step
            icon={mdiFileSearchOutline}
            title="Look into a resume"
            subtitle="Strengths, gaps and 8 questions to ask"
            screen="ResumeInsights"
          />
        </ListBlock>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.md },
});
