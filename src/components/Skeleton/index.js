import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../styles/theme';
import { Block } from '../Block';
import { Column } from '../Column';
import { Row } from '../Row';

export function Skeleton({ rows = 3 }) {
  return (
    <Block accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} gap="gap">
          <View style={[styles.bone, styles.disc]} />
          <Column grow gap="sm">
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.detail]} />
          </Column>
        </Row>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radius.pill, backgroundColor: colors.raised },
  disc: { width: size.target, height: size.target },
  title: { width: '72%', height: 14 },
  detail: { width: '46%', height: 10 },
});
