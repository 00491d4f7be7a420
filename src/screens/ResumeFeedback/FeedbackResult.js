import { mdiAlertOutline, mdiCheckCircle } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { EngineNote } from '../../components/EngineNote';
import { Notice } from '../../components/Notice';
import { PointList } from '../../components/PointList';
import { ResultCard } from '../../components/ResultCard';
import { Row } from '../../components/Row';
import { ScoreRing } from '../../components/ScoreRing';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { dotted } from '../../utils/dotted';
import { formatDay } from '../../utils/time';
import { ProfileOffer } from './ProfileOffer';
import { Suggestion } from './Suggestion';

/** A suggestion's lines are its title, perhaps a quote, and its advice. */
function partsOf(suggestion) {
  const [title, ...rest] = suggestion.split('\n');
  return { title, advice: rest.pop(), quote: rest[0] };
}

export function FeedbackResult({ profile }) {
  const { score, verdict, strengths, suggestions, rewrites, notice, engine, at } = profile.resume_feedback;
  return (
    <>
      <ResultCard tag="Your score">
        <Row wrap center gap="gap">
          <ScoreRing score={score} large />
          <View style={styles.verdict}>
            <Text variant="value">{verdict}</Text>
            <Text variant="caption">{dotted(profile.resume_name, formatDay(at))}</Text>
          </View>
        </Row>
      </ResultCard>
      <EngineNote engine={engine} verb="Reviewed" center />
      {notice ? <Notice tinted icon={mdiAlertOutline} title={notice} /> : null}
      <PointList title="Strengths" points={strengths} icon={mdiCheckCircle} tone="good" />
      <Section title="Suggestions">
        {suggestions.map((suggestion) => (
          <Suggestion key={suggestion} {...partsOf(suggestion)} />
        ))}
      </Section>
      {rewrites.length > 0 && (
        <Section title="Rewrites">
          {rewrites.map(({ before, after }) => (
            <Suggestion key={before} quote={`“${before}”`} advice={after} />
          ))}
        </Section>
      )}
      <ProfileOffer profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({ verdict: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
