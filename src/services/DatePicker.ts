import type { ComponentType } from 'react';
import type { IsoDate } from '../lib/dates';

export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (date: IsoDate) => void;
  /** Called when a dialog closes, with or without a choice. */
  onClose: () => void;
}

export interface DatePicker {
  Picker: ComponentType<DatePickerProps>;
  /** Whether mounting `Picker` opens a dialog, rather than rendering an inline calendar. */
  isDialog: boolean;
}
