import { mdiAlertOutline, mdiCheckCircle, mdiContentCopy, mdiHelpCircle } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { Disc } from '../../components/Disc';
import { EngineNote } from '../../components/EngineNote';
import { Notice } from '../../components/Notice';
import { PointList } from '../../components/PointList';
import { ResultCard } from '../../components/ResultCard';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { insightsAsText, questionsAsText } from '../../domain/insightsText';
import { useShare } from '../../hooks/useShare';
import { space } from '../../styles/theme';

export function InsightsResult({ insights }) {
  const { copy } = useShare();
  const { headline, fileName, summary, strengths, gaps, questions, notice, engine } = insights;
  const copyQuestions = () => copy(questionsAsText(questions), 'Questions copied');
  return (
    <>
      <ResultCard tag="Summary">
        <Column gap="xs">
          {headline ? (
            <Text variant="heading" center>
              {headline}
            </Text>
          ) : null}
          <Text variant="caption" center>
            {fileName}
          </Text>
        </Column>
        <Text selectable>{summary}</Text>
      </ResultCard>
      <EngineNote engine={engine} verb="Written" center />
      {notice ? <Notice tinted icon={mdiAlertOutline} title={notice} /> : null}
      <PointList
        title="Strengths"
        points={strengths}
        icon={mdiCheckCircle}
        tone="good"
        whenEmpty="The resume gives too little detail to name any."
      />
      <PointList
        title="Gaps"
        points={gaps}
        icon={mdiHelpCircle}
        tone="gold"
        whenEmpty="Nothing stands out as missing."
      />
      <Section
        title="Questions"
        aside={
          <Chip label="Copy" spokenLabel="Copy the questions" icon={mdiContentCopy} onPress={copyQuestions} />
        }
      >
        <Block role="list" aria-label="Interview questions" style={styles.questions}>
          {questions.map((question, place) => (
            <Row key={question} role="listitem" gap="gap" style={styles.question}>
              <Disc text={String(place + 1)} size={30} />
              <Text grow selectable>
                {question}
              </Text>
            </Row>
          ))}
        </Block>
      </Section>
      <Button
        label="Copy everything"
        kind="second"
        icon={mdiContentCopy}
        onPress={() => copy(insightsAsText(insights), 'Insights copied')}
      />
    </>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.edge }, question: { alignItems: 'flex-start' } });
