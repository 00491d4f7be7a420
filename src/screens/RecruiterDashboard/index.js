import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useGo } from '../../hooks/useGo';
import { useRecruiterDashboard } from '../../hooks/useRecruiterDashboard';
import { CreateSheet } from './CreateSheet';
import { FirstSteps } from './FirstSteps';
import { OpenJobs } from './OpenJobs';
import { StageCounts } from './StageCounts';
import { TodaysInterviews } from './TodaysInterviews';

function Overview({ dashboard }) {
  const go = useGo();
  const { stages, today, jobs, open_jobs: openJobs, has_assessments: hasAssessments } = dashboard;
  const hasApplicants = Object.keys(stages).length > 0;
  const hasPosted = Boolean(jobs.open || jobs.closed);
  return (
    <>
      {!hasApplicants && !(hasPosted && hasAssessments) && (
        <FirstSteps hasPosted={hasPosted} hasAssessments={hasAssessments} />
      )}
      {(hasPosted || hasApplicants) && <StageCounts counts={stages} />}
      {hasApplicants && <TodaysInterviews slots={today} />}
      {Object.keys(jobs).length > 0 && <OpenJobs jobs={openJobs} counts={jobs} />}
      <Button label="Post a job" onPress={() => go.to('JobEditor')} />
    </>
  );
}

export function RecruiterDashboard() {
  const query = useRecruiterDashboard();
  const [isCreating, setCreating] = useState(false);
  return (
    <Screen
      onRefresh={query.refetch}
      header={<TopBar action={{ icon: mdiPlus, label: 'Create', onPress: () => setCreating(true) }} />}
    >
      <Loaded query={query} noun="your dashboard" rows={5}>
        {(dashboard) => <Overview dashboard={dashboard} />}
      </Loaded>
      {isCreating && <CreateSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
