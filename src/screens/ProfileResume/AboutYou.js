import { mdiPencil } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Fact } from '../../components/Fact';
import { ListBlock } from '../../components/ListBlock';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { EDUCATION_LABELS } from '../../data/education';
import { useGo } from '../../hooks/useGo';
import { formatExperience } from '../../utils/experience';

const NOT_GIVEN = 'Not given';

export function AboutYou({
  profile: { experience_years: years, education_level: education, location, skills },
}) {
  const go = useGo();
  const edit = (
    <Chip
      label="Edit"
      spokenLabel="Edit profile"
      tone="info"
      icon={mdiPencil}
      onPress={() => go.to('ProfileEditor')}
    />
  );
  return (
    <Section title="About you" aside={edit}>
      <ListBlock>
        <Fact label="Experience" value={formatExperience(years) ?? NOT_GIVEN} />
        <Fact label="Education" value={education === 'none' ? NOT_GIVEN : EDUCATION_LABELS[education]} />
        <Fact label="Location" value={location || NOT_GIVEN} />
        {skills.length ? (
          <Column gap="sm">
            <Text variant="label">Skills</Text>
            <Row wrap>
              {skills.map((skill) => (
                <Badge key={skill} label={skill} />
              ))}
            </Row>
          </Column>
        ) : (
          <Fact label="Skills" value={NOT_GIVEN} />
        )}
      </ListBlock>
    </Section>
  );
}
