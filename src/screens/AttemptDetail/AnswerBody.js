import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerKey } from '../../components/AnswerKey';
import { AudioPlayer } from '../../components/AudioPlayer';
import { ErrorNotice } from '../../components/ErrorNotice';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { Transcript } from '../../components/Transcript';
import { chosenOptions, isAudioAwaited } from '../../domain/answerScores';
import { useSignedUrl } from '../../hooks/useSignedUrl';
import { colors, radius, space } from '../../styles/theme';

const FOLDED_CHARS = 1200;
const FOLDED_LINES = 24;

function TypedText({ text, isCode }) {
  const [isWhole, setWhole] = useState(false);
  const opening = text.slice(0, FOLDED_CHARS).split('\n', FOLDED_LINES).join('\n');
  const isLong = opening.length < text.length;
  return (
    <View style={styles.typed}>
      <Text variant={isCode ? 'code' : 'body'} selectable>
        {isLong && !isWhole ? `${opening}…` : text}
      </Text>
      {isLong && (
        <LinkButton
          tone="info"
          label={isWhole ? 'Show less' : 'Show the whole answer'}
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </View>
  );
}

function Recording({ answer, name }) {
  const { url, error, isRenewing, renew } = useSignedUrl('answer-audio', answer.audio_key);
  if (error)
    return (
      <ErrorNotice error={error} message="The recording did not load." busy={isRenewing} onRetry={renew} />
    );
  return <AudioPlayer uri={url} durationSec={answer.duration_sec} label={name} onRetry={renew} />;
}

/** A counted or a late answer, in the form of its kind. */
export function AnswerBody({ question, answer, name }) {
  const text = answer?.value?.trimEnd();
  const isAwaited = isAudioAwaited(answer);
  const isChoice = question.type === 'mcq';
  return (
    <>
      {!text && !answer?.audio_key && !isAwaited && <Text tone="muted">No answer</Text>}
      {isChoice && <AnswerKey question={question} chosen={chosenOptions(text)} />}
      {text && !isChoice ? <TypedText text={text} isCode={question.type === 'coding'} /> : null}
      {answer?.audio_key ? <Recording answer={answer} name={name} /> : null}
      {isAwaited && <Text tone="gold">A recording was made and has not arrived from their phone yet.</Text>}
      {answer?.transcript ? <Transcript text={answer.transcript} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  typed: { padding: space.md, borderRadius: radius.area, backgroundColor: colors.deep },
});
