import { mdiArrowLeft, mdiClose } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../styles/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function TopBar({ title = 'Foothold', onBack, onClose, action }) {
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>
        {onBack && <IconButton icon={mdiArrowLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={mdiClose} label="Close" onPress={onClose} />}
      </View>
      <Text variant="header" center grow>
        {title}
      </Text>
      <View style={styles.slot}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -10,
    paddingTop: space.edge,
    paddingBottom: space.sm,
  },
  slot: { width: size.target, minHeight: size.target },
});
