import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { toIsoDate, toLocalDate } from '../../lib/dates';
import type { DatePicker, DatePickerProps } from '../DatePicker';

const IS_DIALOG = Platform.OS === 'android';

function SystemDatePicker(props: DatePickerProps): ReactElement {
  // Android resets its open dialog whenever a handler's identity changes.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    if (IS_DIALOG) {
      latestProps.current.onClose();
    }
    latestProps.current.onChange(toIsoDate(date));
  }, []);

  const { value, minimumDate, maximumDate, accentColor, colorScheme } = props;
  return (
    <DateTimePicker
      mode="date"
      display={IS_DIALOG ? 'default' : 'inline'}
      value={toLocalDate(value)}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const nativeDatePicker: DatePicker = {
  Picker: SystemDatePicker,
  isDialog: IS_DIALOG,
};
