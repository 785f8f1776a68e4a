import { createElement, type ReactElement } from 'react';
import type {
  DatePicker,
  DatePickerProps,
} from '../../src/services/DatePicker';

function DateInput({
  label,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    defaultValue: value,
    min: minimumDate,
    max: maximumDate,
    onChange: (event: { target: unknown }) => {
      const input = event.target as { value: string; checkValidity(): boolean };
      if (input.value !== '' && input.checkValidity()) {
        onChange(input.value);
      }
    },
    style: {
      color: 'var(--color-text)',
      colorScheme,
      padding: 16,
      border: 0,
      borderRadius: 14,
      background: 'var(--color-field)',
      font: '1rem Rubik-Regular',
    },
  });
}

/** The browser's date input, which replaces the phone's calendar. */
export const previewDatePicker: DatePicker = {
  Picker: DateInput,
  isDialog: false,
};
