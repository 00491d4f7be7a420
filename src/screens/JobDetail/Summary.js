import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { Fact } from '../../components/Fact';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SkillBadges } from '../../components/SkillBadges';
import { Text } from '../../components/Text';
import { WarmText } from '../../components/WarmText';
import { EDUCATION_ASKED } from '../../data/education';
import { splitSkills } from '../../domain/jobSearch';
import { formatSalary, PERIOD_WORDS } from '../../domain/salary';
import { formatJobPlace } from '../../utils/jobPlace';
import { formatAgo } from '../../utils/relativeDays';
import { getInitials } from '../../utils/words';

export function Summary({ job }) {
  const salary = formatSalary({ ...job, salaryPeriod: undefined });
  const skills = splitSkills(job.skills, job.ownSkills);
  const share = <Text variant="caption">{`You have ${skills.owned.length} of ${job.skills.length}`}</Text>;
  return (
    <>
      <ListRow
        leading={<Disc size={52} text={getInitials(job.employerName)} />}
        title={job.employerName}
        subtitle={`Posted ${formatAgo(job.publishedAt).toLowerCase()}`}
      />
      <Text variant="question" role="heading" aria-level={2}>
        {job.title}
      </Text>
      <ListBlock>
        {salary ? (
          <Row spread wrap gap="xs" accessible>
            <Text variant="label">{`Salary ${PERIOD_WORDS[job.salaryPeriod]}`}</Text>
            <WarmText variant="heading">{salary}</WarmText>
          </Row>
        ) : (
          <Fact label="Salary" value="Not given" />
        )}
        <Fact label="Location" value={formatJobPlace(job) || 'Not given'} />
        <Fact label="Education" value={EDUCATION_ASKED[job.educationLevel]} />
      </ListBlock>
      <Section title="Skills" aside={skills.owned.length > 0 && share}>
        <Block>
          <SkillBadges {...skills} />
        </Block>
      </Section>
    </>
  );
}
