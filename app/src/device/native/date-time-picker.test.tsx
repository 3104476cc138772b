import InlinePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./locale', () => ({ locale: { uses24HourClock: () => false } }));

const value = new Date(2027, 0, 10, 19, 30);
const pickedDate = new Date(2027, 0, 10, 8, 0);

afterEach(() => jest.restoreAllMocks());

test('on iOS, reports the date chosen in the inline picker', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(<DateTimePicker label="When" mode="datetime" value={value} onChange={onChange} />);

  InlinePicker.mock.lastCall[0].onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test('on iOS, never passes a minimum after the maximum, which the library rejects', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const limits = { minimumDate: new Date(2027, 0, 11), maximumDate: value };

  render(
    <DateTimePicker label="When" mode="date" value={value} {...limits} onChange={jest.fn()} />,
  );

  expect(InlinePicker.mock.lastCall[0].minimumDate).toEqual(value);
});

test('on Android, reports the time chosen in its own dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) => {
    if (mode === 'time') onValueChange({}, pickedDate);
  });
  const onChange = jest.fn();
  render(<DateTimePicker label="When" mode="datetime" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'When, 7:30 PM' }));

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
