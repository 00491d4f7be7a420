import { mdiCalendarMonth } from '@mdi/js';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../styles/theme';
import { formatMoment } from '../../utils/time';
import { Icon } from '../Icon';
import { inputFrame, Labelled } from '../Labelled';
import { Text } from '../Text';
import { Touch } from '../Touch';

// Android asks for the day and then the time; iOS shows both at once until it is folded away.
const NEXT_MODE = { date: 'time', time: null, datetime: 'datetime' };

/** `value` and `onChange` use ISO strings; `earliest` is a Date. */
export function DateTimeField({ label, value, onChange, earliest, error, hint }) {
  const [mode, setMode] = useState(null);
  const firstMode = Platform.OS === 'ios' ? 'datetime' : 'date';
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Touch
        label={`${label}: ${formatMoment(value)}`}
        onPress={() => setMode(mode ? null : firstMode)}
        style={inputFrame({ isFocused: Boolean(mode), error })}
      >
        <Text variant="value" grow>
          {formatMoment(value)}
        </Text>
        <Icon path={mdiCalendarMonth} />
      </Touch>
      {mode && (
        <DateTimePicker
          key={mode}
          mode={mode}
          display={mode === 'datetime' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.gold}
          value={new Date(value)}
          minimumDate={earliest}
          onValueChange={(_event, date) => {
            setMode(NEXT_MODE[mode]);
            onChange(date.toISOString());
          }}
          onDismiss={() => setMode(null)}
        />
      )}
    </Labelled>
  );
}
