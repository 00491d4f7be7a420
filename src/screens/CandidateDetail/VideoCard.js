import { mdiAlertCircleOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { AnalysisFailed } from '../../components/AnalysisFailed';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { EngineNote } from '../../components/EngineNote';
import { Figures } from '../../components/Figures';
import { ListRow } from '../../components/ListRow';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Row';
import { Rule } from '../../components/Rule';
import { Text } from '../../components/Text';
import { Transcript } from '../../components/Transcript';
import { NO_SPEECH } from '../../domain/engines';
import { useRetryVideoAnalysis } from '../../hooks/useRetryAnalysis';
import { space } from '../../styles/theme';
import { VideoOnDemand } from './VideoOnDemand';

function Findings({ analysis }) {
  if (analysis.noSpeech) return <ListRow title={NO_SPEECH} subtitle="So there is no transcript or score" />;
  const figures = [
    { value: analysis.wpm, label: 'WPM' },
    { value: analysis.fillerCount, label: 'Fillers' },
    { value: analysis.score, label: 'Score of 100' },
  ];
  return (
    <>
      <Figures items={figures.filter(({ value }) => value !== null)} />
      <Text variant="caption" tone="text">
        {analysis.reason}
      </Text>
      <Rule />
      <Transcript tone="muted" text={analysis.transcript} />
      <View>
        <EngineNote verb="Transcribed" engine={analysis.transcriptionEngine} />
        <EngineNote verb="Scored" engine={analysis.engine} />
      </View>
    </>
  );
}

function Failure({ video }) {
  const retry = useRetryVideoAnalysis();
  return (
    <View style={styles.flush}>
      <AnalysisFailed
        cause={retry.error?.message ?? video.analysis_error}
        busy={retry.isPending}
        onRetry={() => retry.mutate(video.id)}
      />
    </View>
  );
}

export function VideoCard({ label, title, video }) {
  const status = video.analysis_status;
  return (
    <Block role="group" aria-label={title}>
      <VideoOnDemand label={label} video={video} />
      <Text variant="value">{title}</Text>
      {video.was_interrupted && (
        <Row>
          <Badge label="A take was interrupted" tone="gold" icon={mdiAlertCircleOutline} />
        </Row>
      )}
      {status === 'pending' && (
        <ListRow leading={<Ring size={36} />} title="Analysing" subtitle="You can watch in the meantime" />
      )}
      {status === 'done' && <Findings analysis={video.analysis} />}
      {status === 'failed' && <Failure video={video} />}
    </Block>
  );
}

const styles = StyleSheet.create({
  // The notice is a block itself, so its padding takes the place of this one's.
  flush: { marginHorizontal: -space.edge, marginVertical: -space.md },
});
