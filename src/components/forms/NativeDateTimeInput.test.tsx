import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

const VALUE = new Date(2023, 2, 14);

function buildInput(onConfirm = jest.fn()) {
  return (
    <NativeDateTimeInput
      label="Naissance"
      mode="date"
      value={VALUE}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

it('keeps the listeners of the Android dialog across renders', () => {
  const { rerender } = render(buildInput());
  const { onValueChange, onDismiss } = getPickerProps();

  rerender(buildInput());

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
});

it('passes the date of the Android dialog to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(buildInput()).rerender(buildInput(onConfirm));

  getPickerProps().onValueChange({}, new Date(2024, 0, 2));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2024, 0, 2));
});
