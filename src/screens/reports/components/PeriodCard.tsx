import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DateRangeFields } from '../../../components/DateRangeFields';
import { formatQuantity } from '../../../i18n/formatters';
import { getToday } from '../../../lib/dates';
import { getDateRange } from '../../../lib/period';
import type { ReportFormValues } from '../reportSchema';

const PRESET_DAY_COUNTS = [7, 30, 90];

export function PeriodCard({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactElement {
  const { t } = useTranslation('reports');
  // An invalid range is reported on `to`.
  const from = useController({
    control,
    name: 'from',
    rules: { deps: ['to'] },
  });
  const to = useController({ control, name: 'to' });
  const maximumDate = getToday();
  return (
    <Card title={t('period.title')}>
      <View
        role="radiogroup"
        aria-label={t('period.title')}
        className="flex-row flex-wrap gap-2"
      >
        {PRESET_DAY_COUNTS.map(count => {
          const period = getDateRange(count);
          return (
            <Chip
              key={count}
              label={formatQuantity(count, 'days')}
              accessibilityLabel={t('period.preset', { count })}
              variant="field"
              isSelected={
                period.from === from.field.value && period.to === to.field.value
              }
              onPress={() => {
                from.field.onChange(period.from);
                to.field.onChange(period.to);
              }}
            />
          );
        })}
      </View>
      <DateRangeFields
        from={{
          label: t('period.from'),
          value: from.field.value,
          onChange: from.field.onChange,
          maximumDate,
        }}
        to={{
          label: t('period.to'),
          value: to.field.value,
          onChange: to.field.onChange,
          maximumDate,
        }}
        error={from.fieldState.error?.message ?? to.fieldState.error?.message}
      />
    </Card>
  );
}
