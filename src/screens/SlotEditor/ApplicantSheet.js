import { useState } from 'react';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { Empty } from '../../components/Empty';
import { Loaded } from '../../components/Loaded';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { usePool } from '../../hooks/usePool';
import { dotted } from '../../utils/dotted';
import { getInitials } from '../../utils/words';

export function ApplicantSheet({ value, onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const pool = usePool({ search });

  function listApplicants({ pages }) {
    const applicants = pages.flatMap(({ rows }) => rows);
    if (!applicants.length) {
      return (
        <Empty message={search ? 'No applicant matches this.' : 'Once someone applies, you can meet them.'} />
      );
    }
    return (
      <Column gap="sm" role="radiogroup" aria-label="Candidates">
        {applicants.map((applicant) => (
          <Choice
            key={applicant.id}
            leading={<Disc plain text={getInitials(applicant.name)} />}
            title={applicant.name}
            subtitle={dotted(applicant.job_title, applicant.stage)}
            selected={applicant.id === value}
            disabled={applicant.stage === 'Rejected'}
            onPress={() => onChoose(applicant)}
          />
        ))}
      </Column>
    );
  }

  return (
    <Sheet title="Choose a candidate" onClose={onClose}>
      <SearchField label="Find a candidate" placeholder="Name or skill" value={search} onChange={setSearch} />
      <Loaded query={pool} noun="candidates">
        {listApplicants}
      </Loaded>
      {pool.hasNextPage && (
        <Button kind="quiet" label="Show more" busy={pool.isFetchingNextPage} onPress={pool.fetchNextPage} />
      )}
    </Sheet>
  );
}
