import { useState } from 'react';
import { dotted } from '../../utils/dotted';
import { formatJobPlace } from '../../utils/jobPlace';
import { Choice } from '../Choice';
import { Column } from '../Column';
import { Empty } from '../Empty';
import { Loaded } from '../Loaded';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MAX_SHOWN = 20;
const STATUS_LABELS = { draft: 'Draft', closed: 'Closed' };

const detailsOf = (job) => dotted(STATUS_LABELS[job.status], formatJobPlace(job));

/** `query` is useRecruiterJobs' result and `value` a job's id. `noneLabel` adds a choice that gives null. */
export function JobPickerSheet({ query, value, noneLabel, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const closingAfter = (act) => () => {
    onClose();
    act();
  };

  function listJobs(jobs) {
    if (!jobs.length && !noneLabel) return <Empty message="You have no jobs yet." />;
    const found = jobs.filter(({ title }) => title.toLowerCase().includes(search.trim().toLowerCase()));
    return (
      <>
        {jobs.length > MAX_SHOWN && (
          <SearchField label="Find a job" placeholder="Job title" value={search} onChange={setSearch} />
        )}
        <Column gap="sm" role="radiogroup" aria-label="Jobs">
          {noneLabel ? (
            <Choice title={noneLabel} selected={!value} onPress={closingAfter(() => onChange(null))} />
          ) : null}
          {found.slice(0, MAX_SHOWN).map((job) => (
            <Choice
              key={job.id}
              title={job.title}
              subtitle={detailsOf(job)}
              selected={job.id === value}
              onPress={closingAfter(() => onChange(job))}
            />
          ))}
        </Column>
        {jobs.length > MAX_SHOWN && (
          <Text variant="caption" center>
            {`Showing ${Math.min(found.length, MAX_SHOWN)} of ${jobs.length}. Type a title to find another.`}
          </Text>
        )}
      </>
    );
  }

  return (
    <Sheet title="Choose a job" onClose={onClose}>
      <Loaded query={query} noun="jobs">
        {listJobs}
      </Loaded>
    </Sheet>
  );
}
