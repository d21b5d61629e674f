import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../platformServices';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DatePickerProps = {
  value: '2027-03-01',
  locale: 'tr',
  colorScheme: 'light',
  accentColor: 'orange',
  accessibilityLabel: 'Hedef tarih',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function getNativeOptions() {
  const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

it('opens on the given day in the local time zone', () => {
  render(<DatePicker {...props} />);

  expect(getNativeOptions().value.toDateString()).toBe('Mon Mar 01 2027');
});

it('reports the selected local day', () => {
  render(<DatePicker {...props} />);

  getNativeOptions().onValueChange({}, new Date(2027, 3, 5, 0, 1));

  expect(props.onSelect).toHaveBeenCalledWith('2027-04-05');
});

it('does not reopen the Android dialog when it renders again', () => {
  const { rerender } = render(<DatePicker {...props} />);

  rerender(<DatePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
