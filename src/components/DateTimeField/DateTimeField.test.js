import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';
import { DateTimeField } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = '2030-03-04T09:00:00.000Z';
const SELECTED_DATE = new Date('2030-03-06T09:00:00.000Z');
const SELECTED_DATE_AND_TIME = new Date('2030-03-06T14:30:00.000Z');

const selectDateAndTime = Platform.select({
  ios() {
    DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE_AND_TIME);
  },
  android() {
    const [dateDialog] = DateTimePickerAndroid.open.mock.calls[0];
    dateDialog.onValueChange({}, SELECTED_DATE);
    const [timeDialog] = DateTimePickerAndroid.open.mock.calls[1];
    expect(timeDialog).toMatchObject({ mode: 'time', value: SELECTED_DATE });
    timeDialog.onValueChange({}, SELECTED_DATE_AND_TIME);
  },
});

test("the platform picker's selection is passed to onChange as an ISO string", () => {
  const onChange = jest.fn();
  render(<DateTimeField label="Starts" value={INITIAL_VALUE} onChange={onChange} />, {
    wrapper: ThemeWrapper,
  });

  fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));
  selectDateAndTime();

  expect(onChange).toHaveBeenLastCalledWith('2030-03-06T14:30:00.000Z');
});
