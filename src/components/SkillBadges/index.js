import { mdiCheck } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../Badge';
import { Row } from '../Row';

/** A job's skills, as splitSkills gives them: those that the candidate has come first, with a tick. */
export function SkillBadges({ owned, others, limit = Infinity }) {
  const shownOwned = owned.slice(0, limit);
  const hidden = owned.length + others.length - limit;
  return (
    <Row wrap>
      {shownOwned.map((skill) => (
        <View key={skill} accessible role="img" aria-label={`${skill}, which you have`} style={styles.owned}>
          <Badge label={skill} tone="good" icon={mdiCheck} />
        </View>
      ))}
      {others.slice(0, limit - shownOwned.length).map((skill) => (
        <Badge key={skill} label={skill} />
      ))}
      {hidden > 0 && <Badge label={`+${hidden}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  owned: { maxWidth: '100%' },
});
