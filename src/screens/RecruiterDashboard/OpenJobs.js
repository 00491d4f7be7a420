import { mdiBriefcaseOutline } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Disc } from '../../components/Disc';
import { LinkButton } from '../../components/LinkButton';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useGo } from '../../hooks/useGo';
import { dotted } from '../../utils/dotted';
import { countOf } from '../../utils/words';

/** `jobs` are the newest open ones, and `counts` says how many there are of each status. */
export function OpenJobs({ jobs, counts }) {
  const go = useGo();
  const seeAll = counts.open && (
    <LinkButton
      label={counts.open > 1 ? `Manage all ${counts.open.toLocaleString('en')}` : 'Manage'}
      onPress={() => go.to('RecruiterJobs', { status: 'open' })}
    />
  );
  return (
    <Section title="Open jobs" aside={seeAll}>
      <ListBlock>
        {jobs.map(({ id, title, applicants, pending }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={applicants ? countOf(applicants, 'applicant') : 'No applicants yet'}
            trailing={pending > 0 && <Badge tone="gold" label={countOf(pending, 'new', 'new')} />}
            onPress={() => go.to('CandidatePool', { jobId: id })}
          />
        ))}
        {jobs.length === 0 && (
          <ListRow
            leading={<Disc plain icon={mdiBriefcaseOutline} />}
            title="No job is open"
            subtitle={dotted(
              counts.draft && countOf(counts.draft, 'draft'),
              counts.closed && countOf(counts.closed, 'closed job'),
            )}
            onPress={() => go.to('RecruiterJobs', { status: counts.draft ? 'draft' : 'closed' })}
          />
        )}
      </ListBlock>
    </Section>
  );
}
