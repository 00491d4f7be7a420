import { mdiCreation } from '@mdi/js';
import { useState } from 'react';
import { AnalysisFailed } from '../../components/AnalysisFailed';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EngineNote } from '../../components/EngineNote';
import { JobPickerSheet } from '../../components/JobPickerSheet';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';

const ORDERS = [
  { value: 'fit', label: 'Best fit' },
  { value: 'newest', label: 'Newest' },
];

/** Applicants are ranked for one job, so with none chosen it first asks which. */
export function RankControl({ view, jobs, ranking, isRanked }) {
  const [isChoosingJob, setChoosingJob] = useState(false);
  const { wantsRanking, filters, rankFor, showNewest } = view;

  if (isRanked || (wantsRanking && ranking.error)) {
    return (
      <>
        <Segments
          label="Order"
          options={ORDERS}
          value="fit"
          onChange={(order) => order === 'newest' && showNewest()}
        />
        {isRanked ? (
          <Column gap="xs">
            <Text variant="caption" center>
              Scores inform you. You make the call.
            </Text>
            <EngineNote center verb="Ranked" engine={ranking.data.pages[0].rows[0].fit_engine} />
          </Column>
        ) : (
          <AnalysisFailed cause={ranking.error.message} busy={ranking.isFetching} onRetry={ranking.refetch} />
        )}
      </>
    );
  }

  const jobId = filters.jobId ?? (jobs.data?.length === 1 ? jobs.data[0].id : null);
  return (
    <>
      <Button
        compact
        kind="second"
        icon={mdiCreation}
        label={wantsRanking ? 'Ranking applicants' : 'Rank with AI'}
        busy={wantsRanking}
        onPress={() => (jobId ? rankFor(jobId) : setChoosingJob(true))}
      />
      {isChoosingJob && (
        <JobPickerSheet
          query={jobs}
          onChange={(job) => rankFor(job.id)}
          onClose={() => setChoosingJob(false)}
        />
      )}
    </>
  );
}
