import { mdiAccountGroup } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Rule } from '../../components/Rule';
import { Text } from '../../components/Text';
import { formatSalary } from '../../domain/salary';
import { useGo } from '../../hooks/useGo';
import { dotted } from '../../utils/dotted';
import { formatJobPlace } from '../../utils/jobPlace';
import { formatAgo } from '../../utils/relativeDays';
import { countOf } from '../../utils/words';
import { STATUS_CHANGES } from './statusChanges';

export function PostingCard({ job, onChangeStatus }) {
  const go = useGo();
  const { verb } = STATUS_CHANGES[job.status];
  const age = formatAgo(job.publishedAt ?? job.updatedAt).toLowerCase();
  return (
    <Block>
      <Column gap="xs">
        <Text variant="heading">{job.title}</Text>
        <Text variant="caption">
          {dotted(formatJobPlace(job), formatSalary(job), `${job.publishedAt ? 'Posted' : 'Saved'} ${age}`)}
        </Text>
      </Column>
      {job.publishedAt ? (
        <>
          <Rule />
          <ListRow
            leading={<Disc icon={mdiAccountGroup} plain={!job.applicants} />}
            title={job.applicants ? countOf(job.applicants, 'applicant') : 'No applicants'}
            trailing={job.newApplicants > 0 && <Badge tone="gold" label={`${job.newApplicants} new`} />}
            onPress={job.applicants ? () => go.to('CandidatePool', { jobId: job.id }) : undefined}
          />
        </>
      ) : null}
      <Row wrap>
        <Button
          grow
          compact
          kind="raised"
          label="Edit"
          spokenLabel={`Edit ${job.title}`}
          onPress={() => go.to('JobEditor', { jobId: job.id })}
        />
        <Button
          grow
          compact
          kind="raised"
          label={verb}
          spokenLabel={`${verb} ${job.title}`}
          onPress={onChangeStatus}
        />
      </Row>
    </Block>
  );
}
