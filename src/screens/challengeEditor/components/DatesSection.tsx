import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DateRangeFields } from '../../../components/DateRangeFields';
import { Notice } from '../../../components/Notice';
import { useMembership } from '../../../hooks/me';
import {
  addDays,
  countDates,
  getToday,
  toIsoDate,
  type IsoDate,
} from '../../../lib/dates';
import { formatDate } from '../../../lib/format';
import { useChallengeForm } from '../form/useChallengeForm';

const WEEK_COUNTS = [1, 2, 4];
const DAYS_PER_WEEK = 7;

export function DatesSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { organization } = useMembership();
  const { control } = useChallengeForm();
  const start = useController({ control, name: 'startDate' });
  // The goal's bounds depend on the number of dates.
  const end = useController({
    control,
    name: 'endDate',
    rules: { deps: ['goal'] },
  });
  const dayCount = countDates(start.field.value, end.field.value);
  const planEndDate = toIsoDate(new Date(organization.planEndsAt));

  const moveStartDate = (date: IsoDate): void => {
    start.field.onChange(date);
    if (dayCount > 0) {
      end.field.onChange(addDays(date, dayCount - 1));
    }
  };

  return (
    <Card title={t('dates.title')}>
      <DateRangeFields
        from={{
          label: t('dates.start'),
          value: start.field.value,
          onChange: moveStartDate,
        }}
        to={{
          label: t('dates.end'),
          value: end.field.value,
          onChange: end.field.onChange,
          minimumDate: getToday(),
        }}
        error={start.fieldState.error?.message ?? end.fieldState.error?.message}
      />
      <View
        role="radiogroup"
        aria-label={t('dates.duration')}
        className="flex-row flex-wrap gap-2"
      >
        {WEEK_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('dates.weeks', { count })}
            variant="field"
            isSelected={dayCount === count * DAYS_PER_WEEK}
            onPress={() =>
              end.field.onChange(
                addDays(start.field.value, count * DAYS_PER_WEEK - 1),
              )
            }
          />
        ))}
      </View>
      {organization.planStatus !== 'expired' &&
        end.field.value > planEndDate && (
          <Notice
            tone="warning"
            message={t('dates.outlastsPlan', { date: formatDate(planEndDate) })}
          />
        )}
    </Card>
  );
}
