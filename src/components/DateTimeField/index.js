import { mdiCalendarMonth } from '@mdi/js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../styles/theme';
import { formatMoment } from '../../utils/time';
import { Icon } from '../Icon';
import { inputFrame, Labelled } from '../Labelled';
import { Text } from '../Text';
import { Touch } from '../Touch';

// Uses the imperative API because the component API resets an open dialog on every re-render.
function openAndroidDialogs({ value, minimumDate, onValueChange }) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    minimumDate,
    onValueChange(event, date) {
      onValueChange(event, date);
      DateTimePickerAndroid.open({ mode: 'time', value: date, onValueChange });
    },
  });
}

/** `value` and `onChange` use ISO strings; `earliest` is a Date. */
export function DateTimeField({ label, value, onChange, earliest, error, hint }) {
  const [isInlinePickerOpen, setInlinePickerOpen] = useState(false);
  const pickerProps = {
    value: new Date(value),
    minimumDate: earliest,
    onValueChange: (_event, date) => onChange(date.toISOString()),
  };

  function togglePicker() {
    if (Platform.OS === 'android') openAndroidDialogs(pickerProps);
    else setInlinePickerOpen(!isInlinePickerOpen);
  }

  return (
    <Labelled label={label} error={error} hint={hint}>
      <Touch
        label={`${label}: ${formatMoment(value)}`}
        onPress={togglePicker}
        style={inputFrame({ isFocused: isInlinePickerOpen, error })}
      >
        <Text variant="value" grow>
          {formatMoment(value)}
        </Text>
        <Icon path={mdiCalendarMonth} />
      </Touch>
      {isInlinePickerOpen && (
        <DateTimePicker
          mode="datetime"
          display="inline"
          themeVariant="dark"
          accentColor={colors.gold}
          {...pickerProps}
        />
      )}
    </Labelled>
  );
}
