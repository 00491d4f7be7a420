import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

const TYPING_PAUSE_MS = 250;
const MAX_CHARS = 200;

/** Holds what is typed until typing pauses, so that a key press neither asks the server nor redraws a list. */
export function SearchField({ value, onChange, ...field }) {
  const [typed, setTyped] = useState(null);
  const text = typed ?? value;

  function search(words) {
    setTyped(null);
    onChange(words);
  }

  const searchTyped = useEffectEvent(() => search(typed));
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => searchTyped(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const clearButton = (
    <View style={styles.clear}>
      <IconButton icon={mdiClose} tone="muted" label="Clear search" onPress={() => search('')} />
    </View>
  );
  return (
    <Field
      hideLabel
      kind="verbatim"
      enterKeyHint="search"
      icon={mdiMagnify}
      maxLength={MAX_CHARS}
      value={text}
      onChangeText={setTyped}
      onSubmitEditing={() => search(text)}
      trailing={text ? clearButton : null}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.gap },
});
