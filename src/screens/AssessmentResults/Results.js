import { mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
import { AddTimeSheet } from '../../components/AddTimeSheet';
import { ExportStatus } from '../../components/ExportStatus';
import { ListBlock } from '../../components/ListBlock';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TopBar } from '../../components/TopBar';
import { useAddAttemptTime, useAssessmentResults, useExportResults } from '../../hooks/useAssessmentResults';
import { useGo } from '../../hooks/useGo';
import { AssessmentMenu } from './AssessmentMenu';
import { AttemptRow } from './AttemptRow';
import { Filters } from './Filters';
import { Overview } from './Overview';

const SEARCH_FROM_ATTEMPTS = 20;

function emptyMessage(assessment, isNarrowed) {
  if (isNarrowed) return 'Nobody matches.';
  return assessment?.is_open
    ? 'Nobody has started yet. Results appear here as they come.'
    : 'Nobody took this assessment.';
}

export function Results({ assessmentId }) {
  const go = useGo();
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [shortOfTime, setShortOfTime] = useState(null);
  const query = useAssessmentResults(assessmentId, { filter, search });
  const adding = useAddAttemptTime();
  const exporting = useExportResults();
  const { assessment, summary } = query.data?.pages[0] ?? {};
  const isNarrowed = filter !== 'all' || search !== '';

  const header = (
    <>
      {assessment && <Overview assessment={assessment} summary={summary} />}
      {(summary?.started > SEARCH_FROM_ATTEMPTS || search !== '') && (
        <SearchField
          label="Name or e-mail"
          placeholder="Name or e-mail"
          value={search}
          onChange={setSearch}
        />
      )}
      {(summary?.started > 0 || isNarrowed) && (
        <Filters summary={summary} value={filter} onChange={setFilter} />
      )}
    </>
  );
  const menu = assessment && {
    icon: mdiDotsVertical,
    label: 'More actions',
    onPress: () => setMenuOpen(true),
  };
  const preview = {
    label: 'Preview as a guest',
    kind: 'raised',
    onPress: () => go.to('AssessmentPreview', { assessmentId }),
  };
  return (
    <Screen
      scroll={false}
      header={
        <>
          <TopBar title="Results" onBack={go.back} action={menu} />
          <ExportStatus exporting={exporting} />
        </>
      }
    >
      <PagedList
        query={query}
        noun="results"
        header={header}
        empty={{ message: emptyMessage(assessment, isNarrowed), action: !isNarrowed && preview }}
        renderRow={({ items }) => (
          <ListBlock>
            {items.map((attempt) => (
              <AttemptRow
                key={attempt.id}
                attempt={attempt}
                onPress={() => go.to('AttemptDetail', { attemptId: attempt.id })}
                onAddTime={() => setShortOfTime(attempt)}
              />
            ))}
          </ListBlock>
        )}
      />
      {isMenuOpen && assessment && (
        <AssessmentMenu
          assessment={assessment}
          onExport={summary.started > 0 && !exporting.isPending && (() => exporting.mutate(assessment))}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {shortOfTime && (
        <AddTimeSheet attempt={shortOfTime} adding={adding} onClose={() => setShortOfTime(null)} />
      )}
    </Screen>
  );
}
