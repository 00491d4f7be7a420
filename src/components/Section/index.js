import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Row } from '../Row';
import { WarmText } from '../WarmText';

export function Section({ title, aside, children }) {
  return (
    <View style={styles.section}>
      <Row spread wrap>
        <View style={styles.title}>
          <WarmText variant="section">{title}</WarmText>
        </View>
        {aside}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: space.xs },
  title: { flexShrink: 1, paddingLeft: space.sm },
});
