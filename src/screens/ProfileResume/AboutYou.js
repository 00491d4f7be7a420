import { mdiPencil } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Fact } from '../../components/Fact';
import { ListBlock } from '../../components/ListBlock';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getProfileFacts, NOT_GIVEN } from '../../domain/profileFacts';
import { useGo } from '../../hooks/useGo';

export function AboutYou({ profile }) {
  const { skills } = profile;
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
        {getProfileFacts(profile).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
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
