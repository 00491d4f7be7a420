import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';

export const Rule = () => <View style={styles.rule} />;

const styles = StyleSheet.create({
  rule: { height: 1, alignSelf: 'stretch', backgroundColor: colors.line },
});
