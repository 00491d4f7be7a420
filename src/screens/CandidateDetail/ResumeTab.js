import { mdiCheck, mdiFileDocumentOutline } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { EngineNote } from '../../components/EngineNote';
import { Fact } from '../../components/Fact';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { ResumeRow } from '../../components/ResumeRow';
import { Row } from '../../components/Row';
import { ScoreRing } from '../../components/ScoreRing';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { keysShowing } from '../../domain/impliedSkills';
import { splitSkills } from '../../domain/jobSearch';
import { getProfileFacts } from '../../domain/profileFacts';
import { skillKey, uniqueSkills } from '../../domain/skills';
import { useOpenResume } from '../../hooks/useOpenResume';

function ResumeFile({ resume }) {
  const opening = useOpenResume();
  return (
    <Block>
      {resume.key ? (
        <ResumeRow resume={resume} subtitle="Sent on applying" opening={opening} />
      ) : (
        <ListRow
          leading={<Disc plain icon={mdiFileDocumentOutline} />}
          title="No resume"
          subtitle="They applied with their profile and video"
        />
      )}
    </Block>
  );
}

function Skills({ skills, jobSkills }) {
  const wanted = new Set(jobSkills.flatMap(keysShowing));
  const held = uniqueSkills(skills).map((name) => ({ name, isWanted: wanted.has(skillKey(name)) }));
  const { owned, others: missing } = splitSkills(jobSkills, skills);
  const tally = jobSkills.length > 0 && (
    <Text variant="small">{`${owned.length} of the job's ${jobSkills.length}`}</Text>
  );
  return (
    <Section title="Skills" aside={tally}>
      <Block>
        <Row wrap>
          {held
            .sort((a, b) => b.isWanted - a.isWanted)
            .map(({ name, isWanted }) => (
              <Badge key={name} label={name} {...(isWanted && { tone: 'good', icon: mdiCheck })} />
            ))}
          {held.length === 0 && <Text tone="muted">None on their profile or in a resume.</Text>}
        </Row>
        {missing.length > 0 && <Text variant="caption">{`Not listed: ${missing.join(', ')}`}</Text>}
      </Block>
    </Section>
  );
}

export function ResumeTab({ applicant }) {
  const { fit_score: fitScore } = applicant;
  return (
    <>
      {fitScore !== null && (
        <Block>
          <Row gap="gap">
            <ScoreRing label="Fit" score={fitScore} />
            <Text grow>{applicant.fit_reason}</Text>
          </Row>
          <EngineNote verb="Scored" engine={applicant.fit_engine} />
        </Block>
      )}
      <ResumeFile resume={{ key: applicant.resume_key, name: applicant.resume_name }} />
      <Skills skills={applicant.skills} jobSkills={applicant.job_skills} />
      <Section title="Profile">
        <ListBlock>
          {applicant.headline ? <Text>{applicant.headline}</Text> : null}
          {getProfileFacts(applicant).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
          <Fact label="E-mail" value={applicant.email} />
        </ListBlock>
      </Section>
    </>
  );
}
