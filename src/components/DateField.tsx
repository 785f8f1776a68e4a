import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../lib/format';
import { DateDialog, type DateChoiceProps } from './DateDialog';
import { PickerField, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps, DateChoiceProps {
  isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatDate(value, 'medium')}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      <DateDialog
        {...{ value, onChange, minimumDate, maximumDate, isOpen }}
        label={fieldProps.label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
