import { memo } from 'react';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SkillBadges } from '../../components/SkillBadges';
import { Text } from '../../components/Text';
import { WarmText } from '../../components/WarmText';
import { splitSkills } from '../../domain/jobSearch';
import { formatSalary } from '../../domain/salary';
import { useGo } from '../../hooks/useGo';
import { dotted } from '../../utils/dotted';
import { formatJobPlace } from '../../utils/jobPlace';
import { formatAgo } from '../../utils/relativeDays';
import { getInitials } from '../../utils/words';

const SKILLS_SHOWN = 3;

export const JobCard = memo(function JobCard({ job, ownSkills }) {
  const go = useGo();
  const salary = formatSalary(job);
  return (
    <Block onPress={() => go.to('JobDetail', { jobId: job.id })}>
      <ListRow
        leading={<Disc plain text={getInitials(job.employerName)} />}
        title={job.title}
        subtitle={dotted(job.employerName, formatJobPlace(job))}
      />
      <SkillBadges {...splitSkills(job.skills, ownSkills)} limit={SKILLS_SHOWN} />
      <Row spread wrap>
        {salary ? <WarmText>{salary}</WarmText> : <Text variant="caption">Salary not given</Text>}
        <Text variant="caption" tone={job.applicationId ? 'good' : 'muted'}>
          {job.applicationId ? 'Applied' : formatAgo(job.publishedAt)}
        </Text>
      </Row>
    </Block>
  );
});
