import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useGo } from '../../hooks/useGo';
import { useOwnJob } from '../../hooks/useRecruiterJobs';
import { JobForm } from './JobForm';

export function JobEditor({ route, navigation }) {
  const jobId = route.params?.jobId;
  const go = useGo();
  const query = useOwnJob(jobId);
  const draft = useFormDraft(`job/${jobId ?? 'new'}`);
  const lastCurrency = useFormDraft('job-currency');
  const header = <TopBar title={jobId ? 'Edit job' : 'New job'} onBack={go.back} />;

  function leaveSaved({ status, currency }) {
    lastCurrency.keep(currency);
    navigation.popTo('RecruiterJobs', { status });
  }

  if ([draft.stored, lastCurrency.stored].includes(undefined) || (jobId && !query.data)) {
    return <Screen header={header}>{jobId ? <ReadStatus query={query} onBack={go.back} /> : null}</Screen>;
  }
  return (
    <JobForm
      key={jobId}
      header={header}
      job={query.data}
      draft={draft}
      lastCurrency={lastCurrency.stored}
      onSaved={leaveSaved}
    />
  );
}
