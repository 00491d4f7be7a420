import { mdiPlus } from '@mdi/js';
import { Column } from '../../components/Column';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAssessments } from '../../hooks/useAssessments';
import { useGo } from '../../hooks/useGo';
import { AssessmentCard } from './AssessmentCard';

export function Assessments() {
  const go = useGo();
  const query = useAssessments();
  const openWizard = () => go.to('AssessmentWizard');
  return (
    <Screen
      scroll={false}
      header={
        <TopBar
          title="Assessments"
          action={{ icon: mdiPlus, label: 'New assessment', onPress: openWizard }}
        />
      }
    >
      <PagedList
        query={query}
        noun="assessments"
        empty={{
          message: 'No assessments yet. Build one and share its link.',
          action: { label: 'Build an assessment', onPress: openWizard },
        }}
        renderRow={({ items }) => (
          <Column>
            {items.map((assessment) => (
              <AssessmentCard
                key={assessment.id}
                assessment={assessment}
                onPress={() => go.to('AssessmentResults', { assessmentId: assessment.id })}
              />
            ))}
          </Column>
        )}
      />
    </Screen>
  );
}
