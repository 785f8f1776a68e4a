import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { DateField } from './DateField';
import { FieldError } from './Field';
import { useIsLargeText } from './useIsLargeText';

interface DateRangeFieldsProps {
  from: ComponentProps<typeof DateField>;
  to: ComponentProps<typeof DateField>;
  /** An error of the range as a whole. */
  error?: string;
}

/** Two date fields, side by side where they fit. */
export function DateRangeFields({
  from,
  to,
  error,
}: DateRangeFieldsProps): ReactElement {
  const fieldClasses = useIsLargeText() ? 'basis-full' : 'grow basis-[9rem]';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <DateField {...from} className={fieldClasses} />
        <DateField {...to} className={fieldClasses} />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
