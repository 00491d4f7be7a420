import { randomUUID } from 'expo-crypto';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import {
  draftNameFor,
  newValues,
  valuesToCopy,
  valuesToEdit,
  valuesToReopen,
  withRole,
} from '../../domain/assessmentDraft';
import { useAssessment } from '../../hooks/useAssessments';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useGo } from '../../hooks/useGo';
import { useRecruiterJobs } from '../../hooks/useRecruiterJobs';
import { WizardForm } from './WizardForm';

export function AssessmentWizard({ route }) {
  const params = route.params ?? {};
  const { assessmentId, copyOf, jobId, reopen, returnAfterSave } = params;
  const go = useGo();
  const jobs = useRecruiterJobs();
  const source = useAssessment(assessmentId ?? copyOf);
  const draftName = draftNameFor(params);
  const draft = useFormDraft(draftName);
  const title = assessmentId ? 'Edit assessment' : 'New assessment';
  const job = jobs.data?.find(({ id }) => id === jobId);
  // A saved copy of the list may not have a job that was posted a moment ago.
  const awaitsJobs = !jobs.isFetchedAfterMount && (!jobs.data || (jobId && !job && jobs.isFetching));

  if (draft.stored === undefined || (source.isEnabled && !source.data) || awaitsJobs) {
    return (
      <Screen header={<TopBar title={title} onBack={go.back} />}>
        <ReadStatus query={source} onBack={go.back} />
      </Screen>
    );
  }

  function startingValues() {
    if (assessmentId) return reopen ? valuesToReopen(source.data) : valuesToEdit(source.data);
    if (copyOf) return valuesToCopy(source.data, randomUUID());
    return withRole(newValues(randomUUID()), job ?? { title: '' });
  }

  function leaveAfterSave(savedAssessment) {
    if (returnAfterSave) go.back();
    else go.to('AssessmentResults', { assessmentId: savedAssessment.id });
  }

  return (
    <WizardForm
      key={draftName}
      title={title}
      jobs={jobs}
      draft={draft}
      startingValues={startingValues}
      onSaved={leaveAfterSave}
      onPreview={() => go.to('AssessmentPreview', { ...params, from: 'wizard' })}
    />
  );
}
