import { mdiMagnify } from '@mdi/js';
import { useEffect, useState } from 'react';
import { Field } from '../Field';

const PAUSE_MS = 300;

/** Calls `onSearch`, which must be stable, once typing pauses. */
export function PersonSearch({ onSearch }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <Field
      hideLabel
      label="Name or e-mail"
      placeholder="Name or e-mail"
      kind="verbatim"
      icon={mdiMagnify}
      maxLength={254}
      value={text}
      onChangeText={setText}
    />
  );
}
