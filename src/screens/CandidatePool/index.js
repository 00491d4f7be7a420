import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { isAnalysisFailure } from '../../domain/engines';
import { MAX_SEARCH_CHARS } from '../../domain/poolFilters';
import { useGo } from '../../hooks/useGo';
import { usePool, useRankedPool } from '../../hooks/usePool';
import { useRecruiterJobs } from '../../hooks/useRecruiterJobs';
import { ApplicantCard } from './ApplicantCard';
import { PoolFilters } from './PoolFilters';
import { RankControl } from './RankControl';
import { usePoolView } from './usePoolView';

function emptyState({ view, jobs, go }) {
  const { jobId, ...others } = view.filters;
  if (Object.values(others).some(Boolean)) {
    return { message: 'No applicant matches.', action: { label: 'Clear filters', onPress: view.clear } };
  }
  if (jobId) {
    return {
      message: 'Nobody has applied to this job yet.',
      action: { label: 'Show all jobs', onPress: view.clear },
    };
  }
  return {
    message: 'People who apply to your jobs appear here.',
    action: jobs.data?.length
      ? { label: 'See your jobs', onPress: () => go.to('RecruiterJobs') }
      : { label: 'Post a job', onPress: () => go.to('JobEditor') },
  };
}

export function CandidatePool() {
  const go = useGo();
  const view = usePoolView();
  const jobs = useRecruiterJobs();
  const ranking = useRankedPool(view.filters, { enabled: view.wantsRanking });
  const isRanked = view.wantsRanking && ranking.data !== undefined && !isAnalysisFailure(ranking.error);
  const newest = usePool(view.filters, { enabled: !isRanked });
  const query = isRanked ? ranking : newest;
  const firstPage = query.data?.pages[0].rows;

  const header = (
    <>
      <SearchField
        label="Name or skill"
        placeholder="Name or skill"
        maxLength={MAX_SEARCH_CHARS}
        value={view.typed}
        onChange={view.search}
      />
      <PoolFilters filters={view.filters} jobs={jobs} onChange={view.filter} />
      {firstPage?.length !== 0 && (
        <RankControl view={view} jobs={jobs} ranking={ranking} isRanked={isRanked} />
      )}
    </>
  );
  return (
    <Screen header={<TopBar title="Candidates" />} scroll={false}>
      <PagedList
        query={query}
        noun="applicants"
        header={header}
        empty={emptyState({ view, jobs, go })}
        renderRow={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            showsJob={!view.filters.jobId}
            showsFit={isRanked}
            leadingEngine={firstPage[0]?.fit_engine}
            onPress={() => go.to('CandidateDetail', { applicationId: applicant.id })}
          />
        )}
      />
    </Screen>
  );
}
