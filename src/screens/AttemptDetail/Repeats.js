import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useGo } from '../../hooks/useGo';
import { formatMoment } from '../../utils/time';

export function Repeats({ repeats }) {
  const go = useGo();
  return (
    <Section title="Repeated e-mail">
      <ListBlock>
        <Text variant="caption">
          These attempts gave the same e-mail. On a shared link, anyone can type any address.
        </Text>
        {repeats.map(({ id, name, started_at }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`Started ${formatMoment(started_at)}`}
            onPress={() => go.push('AttemptDetail', { attemptId: id })}
          />
        ))}
      </ListBlock>
    </Section>
  );
}
