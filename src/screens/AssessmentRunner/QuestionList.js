import { mdiChevronRight } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Disc } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { questionKindNames } from '../../data/questionKinds';
import { questionProgressOf } from '../../domain/attemptProgress';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { radius, space } from '../../styles/theme';

function badgeFor({ isAnswered, isFlagged, isUploading }) {
  if (isUploading) return { label: 'Uploading…', tone: 'info' };
  if (isFlagged) return { label: 'Flagged', tone: 'gold' };
  return isAnswered ? { label: 'Answered', tone: 'good' } : { label: 'Not answered' };
}

const inWords = ({ isAnswered, isFlagged, isUploading }) =>
  [isAnswered ? 'answered' : 'not answered', isFlagged && 'flagged', isUploading && 'uploading'].filter(
    Boolean,
  );

export function QuestionList({ run, onChoose }) {
  const state = useAttempt(run, (whole) => whole);
  return (
    <Block style={styles.list}>
      {state.attempt.questions.map(({ id, type }, index) => {
        const progress = questionProgressOf(state, id);
        return (
          <Touch
            key={id}
            label={[`Question ${index + 1}`, questionKindNames[type], ...inWords(progress)].join(', ')}
            onPress={() => onChoose(index)}
            style={styles.row}
          >
            <Disc text={index + 1} size={36} plain={!progress.isAnswered} />
            <Row spread wrap gap="xs" style={styles.words}>
              <Text variant="value">{questionKindNames[type]}</Text>
              <Badge {...badgeFor(progress)} />
            </Row>
            <Icon path={mdiChevronRight} size={20} />
          </Touch>
        );
      })}
    </Block>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: space.gap, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: 5, borderRadius: radius.area },
  words: { flex: 1 },
});
