import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { IsoDate } from '../src/lib/dates';
import type { DatePicker, DatePickerProps } from '../src/services/DatePicker';

const PICKER_TEST_ID = 'date-picker';

function DateInput({
  label,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID={PICKER_TEST_ID}
      accessibilityRole="combobox"
      aria-label={label}
      value={value}
      onChangeText={date => {
        onClose();
        onChange(date);
      }}
    />
  );
}

export const fakeDatePicker: DatePicker = { Picker: DateInput, isDialog: true };

/** Chooses `date` in the open date picker. */
export async function pickDate(date: IsoDate): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), date);
}
