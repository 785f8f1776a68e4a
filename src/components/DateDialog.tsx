import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../services/DatePicker';
import { useServices } from '../hooks/runtime';
import { useTheme } from '../themes/ThemeProvider';
import { Button } from './Button';
import { Sheet, type SheetControlProps } from './Sheet';

export type DateChoiceProps = Pick<
  DatePickerProps,
  'label' | 'value' | 'onChange' | 'minimumDate' | 'maximumDate'
>;

/** The platform's calendar: its own dialog where it has one, and otherwise inside a sheet. */
export function DateDialog({
  isOpen,
  onClose,
  ...choice
}: DateChoiceProps & SheetControlProps): ReactElement | null {
  const { t } = useTranslation('components');
  const { colors, scheme } = useTheme();
  const { Picker, isDialog } = useServices().datePicker;
  const picker = (
    <Picker
      {...choice}
      accentColor={colors.primary}
      colorScheme={scheme}
      onClose={onClose}
    />
  );
  if (isDialog) {
    return isOpen ? picker : null;
  }
  return (
    <Sheet
      title={choice.label}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      {picker}
    </Sheet>
  );
}
