import { StyleSheet } from 'react-native';
import { Block } from '../../components/Block';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { hasBullet, withoutBullet } from '../../utils/bullets';

const MAX_HEADING_CHARS = 40;

function Line({ text, next = '' }) {
  if (hasBullet(text)) {
    return (
      <Row style={styles.point}>
        <Text aria-hidden variant="value" tone="gold">
          •
        </Text>
        <Text selectable grow>
          {withoutBullet(text)}
        </Text>
      </Row>
    );
  }
  const headsAList = hasBullet(next) && text.length <= MAX_HEADING_CHARS;
  return (
    <Text selectable variant={headsAList ? 'value' : 'body'}>
      {text}
    </Text>
  );
}

/** Plain text, with its paragraphs and lists set out. */
export function Description({ text }) {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.split('\n'));
  return (
    <Section title="About the job">
      <Block>
        {paragraphs.map((lines, paragraph) => (
          <Column key={paragraph} gap="xs">
            {lines.map((line, index) => (
              <Line key={index} text={line} next={lines[index + 1]} />
            ))}
          </Column>
        ))}
      </Block>
    </Section>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
});
