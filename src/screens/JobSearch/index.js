import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFormDraft } from '../../hooks/useFormDraft';
import { Results } from './Results';

/** Opens on the last search, so that after a restart with no connection its jobs are still there. */
export function JobSearch() {
  const { stored, keep } = useFormDraft('job-search');
  return (
    <Screen scroll={false} header={<TopBar title="Jobs" />}>
      {stored !== undefined && <Results lastSearch={stored} onSearched={keep} />}
    </Screen>
  );
}
