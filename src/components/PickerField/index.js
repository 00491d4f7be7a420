import { mdiChevronDown } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Icon } from '../Icon';
import { inputFrame, Labelled } from '../Labelled';
import { Text } from '../Text';
import { Touch } from '../Touch';

/** Looks like a Field, shows what is `chosen`, and opens a list when pressed. */
export function PickerField({ label, chosen, placeholder, error, onPress }) {
  const shown = chosen ?? placeholder;
  return (
    <Labelled label={label} error={error}>
      <Touch label={`${label}: ${shown}`} onPress={onPress} style={inputFrame({ error })}>
        <Text variant="value" tone={chosen ? 'text' : 'muted'} grow style={styles.chosen}>
          {shown}
        </Text>
        <Icon path={mdiChevronDown} />
      </Touch>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingVertical: space.gap },
});
