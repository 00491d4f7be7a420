import { StyleSheet, View } from 'react-native';
import { Block } from '../../components/Block';
import { LinkButton } from '../../components/LinkButton';
import { Meter } from '../../components/Meter';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { FORWARD_STAGES } from '../../domain/stages';
import { useGo } from '../../hooks/useGo';
import { textSize } from '../../styles/lettering';
import { radius, space } from '../../styles/theme';
import { countOf } from '../../utils/words';

const DIGIT_POINTS = 13;

export function StageCounts({ counts }) {
  const go = useGo();
  const openStage = (stage) => go.to('CandidatePool', { stage });
  const largest = Math.max(1, ...FORWARD_STAGES.map((stage) => counts[stage] ?? 0));
  // Every figure gets the room of the longest, so that the bars end in one line.
  const figureWidth = { minWidth: textSize(largest.toLocaleString('en').length * DIGIT_POINTS) };
  const rejected = counts.Rejected && (
    <LinkButton
      label={countOf(counts.Rejected, 'rejected', 'rejected')}
      onPress={() => openStage('Rejected')}
    />
  );
  return (
    <Section title="Pipeline" aside={rejected}>
      <Block style={styles.block}>
        {FORWARD_STAGES.map((stage) => {
          const count = counts[stage] ?? 0;
          return (
            <Touch
              key={stage}
              label={`${stage}: ${countOf(count, 'applicant')}`}
              onPress={() => openStage(stage)}
              style={styles.row}
            >
              <Text variant="value" style={styles.stage}>
                {stage}
              </Text>
              <View style={styles.measure}>
                <Meter share={count / largest} />
                <Text variant="button" style={[styles.figure, figureWidth]}>
                  {count.toLocaleString('en')}
                </Text>
              </View>
            </Touch>
          );
        })}
      </Block>
    </Section>
  );
}

const styles = StyleSheet.create({
  block: { gap: 0, paddingHorizontal: space.sm, paddingVertical: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.area,
  },
  stage: { minWidth: textSize(104) },
  measure: { flexGrow: 1, flexBasis: 100, flexDirection: 'row', alignItems: 'center', gap: space.gap },
  figure: { flexShrink: 0, textAlign: 'right' },
});
