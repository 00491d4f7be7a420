import { Column } from '../Column';
import { Disc } from '../Disc';
import { ResultCard } from '../ResultCard';
import { Row } from '../Row';
import { Text } from '../Text';

/** Stands where a result will be, and says what it is for. */
export function IntroCard({ tag, icon, title, caption }) {
  return (
    <ResultCard tag={tag}>
      <Column gap="sm">
        <Row center>
          <Disc icon={icon} size={72} />
        </Row>
        <Text variant="heading" center>
          {title}
        </Text>
        <Text variant="caption" center>
          {caption}
        </Text>
      </Column>
    </ResultCard>
  );
}
