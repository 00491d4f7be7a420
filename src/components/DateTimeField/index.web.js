import { mdiCalendarMonth } from '@mdi/js';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import { formatMoment } from '../../utils/time';
import { Icon } from '../Icon';
import { inputFrame, Labelled } from '../Labelled';
import { Text } from '../Text';

const asLocalTime = (moment) => lightFormat(moment, "yyyy-MM-dd'T'HH:mm");

/** The browser's own input lies unseen over the readable date, and shows while it has the focus. */
export function DateTimeField({ label, value, onChange, earliest, error, hint }) {
  const [typed, setTyped] = useState(null);
  const isFocused = typed !== null;
  const takeTyping = ({ target }) => {
    setTyped(target.value);
    if (target.value) onChange(new Date(target.value).toISOString());
  };
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View style={inputFrame({ isFocused, error })}>
        <Text variant="value" grow>
          {formatMoment(value)}
        </Text>
        <Icon path={mdiCalendarMonth} />
        <input
          type="datetime-local"
          aria-label={label}
          value={typed ?? asLocalTime(value)}
          min={earliest && asLocalTime(earliest)}
          max="9999-12-31T23:59"
          onFocus={() => setTyped(asLocalTime(value))}
          onBlur={() => setTyped(null)}
          onClick={({ target }) => target.showPicker?.()}
          onChange={takeTyping}
          style={{ ...inputStyle, opacity: isFocused ? 1 : 0 }}
        />
      </View>
    </Labelled>
  );
}

const inputStyle = {
  ...type.value,
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  paddingInline: space.edge,
  border: 0,
  borderRadius: radius.block,
  background: colors.card,
  color: colors.text,
};
