import { mdiBriefcaseOffOutline } from '@mdi/js';
import { ApplyFooter } from '../../components/ApplyFooter';
import { Button } from '../../components/Button';
import { Outcome } from '../../components/Outcome';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useApply } from '../../hooks/useApply';
import { useGo } from '../../hooks/useGo';
import { useJobDetail } from '../../hooks/useJobSearch';
import { Description } from './Description';
import { Summary } from './Summary';

export function JobDetail({ route }) {
  const go = useGo();
  const { query, job } = useJobDetail(route.params.jobId);
  const applying = useApply(job);
  const header = <TopBar title="Job" onBack={go.back} />;

  if (query.error?.status === 404) {
    return (
      <Screen header={header} footer={<Button label="Browse jobs" onPress={() => go.to('JobSearch')} />}>
        <Outcome
          icon={mdiBriefcaseOffOutline}
          title={query.error.message}
          message="The employer has taken it down."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ApplyFooter {...applying} />}>
      {job && <Summary job={job} />}
      <ReadStatus query={query} noun="this job" />
      {job?.description ? <Description text={job.description} /> : null}
    </Screen>
  );
}
