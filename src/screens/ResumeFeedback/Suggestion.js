import { StyleSheet, View } from 'react-native';
import { Block } from '../../components/Block';
import { Text } from '../../components/Text';
import { colors, space } from '../../styles/theme';

export function Suggestion({ title, quote, advice }) {
  return (
    <Block role="article">
      {title ? <Text variant="value">{title}</Text> : null}
      {quote ? (
        <View style={styles.quote}>
          <Text variant="caption">{quote}</Text>
        </View>
      ) : null}
      <Text selectable>{advice}</Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, borderLeftColor: colors.gold, paddingLeft: space.gap },
});
