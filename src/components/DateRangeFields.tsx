import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { DateField } from './DateField';
import { FieldError } from './Field';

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
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <DateField {...from} className="grow basis-36" />
        <DateField {...to} className="grow basis-36" />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
