import { StyleSheet } from 'react-native';
import { Block } from '../Block';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { Text } from '../Text';

/** A titled block of short findings, each behind the same icon. With none it shows `whenEmpty`, or nothing. */
export function PointList({ title, points, icon, tone, whenEmpty }) {
  if (!points.length && !whenEmpty) return null;
  return (
    <Section title={title}>
      <Block>
        {points.map((point) => (
          <Row key={point} gap="gap" style={styles.point}>
            <Icon path={icon} size={22} tone={tone} />
            <Text grow selectable>
              {point}
            </Text>
          </Row>
        ))}
        {!points.length && <Text tone="muted">{whenEmpty}</Text>}
      </Block>
    </Section>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
