import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { TopBar } from '../../components/TopBar';
import { useGo } from '../../hooks/useGo';
import { usePostings } from '../../hooks/useRecruiterJobs';
import { dotted } from '../../utils/dotted';
import { PostingCard } from './PostingCard';
import { StatusSheet } from './StatusSheet';

const LISTS = {
  open: { label: 'Open', empty: 'No job is open yet.' },
  draft: { label: 'Drafts', empty: 'You have no drafts.' },
  closed: { label: 'Closed', empty: 'Jobs that you close are kept here.' },
};

export function RecruiterJobs({ route }) {
  const status = Object.keys(LISTS).find((name) => name === route.params?.status) ?? 'open';
  const go = useGo();
  const query = usePostings(status);
  const [changing, setChanging] = useState(null);
  const postJob = { label: 'Post a job', onPress: () => go.to('JobEditor') };
  const options = Object.entries(LISTS).map(([value, { label }]) => ({
    value,
    label: dotted(label, query.data?.pages[0].counts[value]),
  }));

  return (
    <Screen
      scroll={false}
      header={
        <TopBar title="Your jobs" onBack={go.back} action={{ ...postJob, icon: mdiPlus, label: 'New job' }} />
      }
    >
      <PagedList
        query={query}
        noun="jobs"
        header={
          <Segments
            label="Job status"
            options={options}
            value={status}
            onChange={(chosen) => go.setParamsAfterPaint({ status: chosen })}
          />
        }
        empty={{ message: LISTS[status].empty, action: postJob }}
        renderRow={(job) => <PostingCard job={job} onChangeStatus={() => setChanging(job)} />}
      />
      {changing && <StatusSheet job={changing} onClose={() => setChanging(null)} />}
    </Screen>
  );
}
