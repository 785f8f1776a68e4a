import chartIncreasing from '@iconify-icons/fluent-emoji-flat/chart-increasing';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import type { Day } from '../../../api/entries';
import { Card } from '../../../components/Card';
import { KindTile } from '../../../components/Illustration';
import { StatTiles } from '../../../components/StatTiles';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../i18n/formatters';
import { isDecimalMetric } from '../../../lib/challengeKinds';
import { getToday, listDates } from '../../../lib/dates';
import { formatDate } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import { DaysChart } from './DaysChart';

interface DaysSummaryProps {
  challenge: Challenge;
  days: readonly Day[];
}

/** The chart and figures of the member's dates. Renders nothing until one counts. */
export function DaysSummary({
  challenge,
  days,
}: DaysSummaryProps): ReactElement | null {
  const { t } = useTranslation('sync', { keyPrefix: 'days' });
  const { dailyCap, dailyTarget, endDate, kind, metric, startDate } = challenge;
  const activeDays = days.filter(day => day.countedValue > 0);
  const [bestDay] = [...activeDays].sort(
    (a, b) => b.countedValue - a.countedValue,
  );
  if (!bestDay) {
    return null;
  }

  const valuesByDate = new Map(
    activeDays.map(day => [day.date, day.countedValue]),
  );
  const today = getToday();
  const bars = listDates(startDate, today < endDate ? today : endDate).map(
    date => ({
      date,
      value: valuesByDate.get(date) ?? 0,
    }),
  );
  const average =
    activeDays.reduce((sum, day) => sum + day.countedValue, 0) /
    activeDays.length;
  const limits = [
    dailyTarget &&
      t('target', { quantity: formatQuantity(dailyTarget, metric) }),
    dailyCap && t('cap', { quantity: formatQuantity(dailyCap, metric) }),
  ].filter(Boolean);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <KindTile kind={kind} />
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {challenge.title}
          </Text>
          <Text variant="caption">{t('private')}</Text>
        </View>
      </View>
      <DaysChart
        bars={bars}
        target={dailyTarget}
        color={KIND_STYLES[kind].color}
        label={t('chartLabel', {
          best: formatQuantity(bestDay.countedValue, metric),
          date: formatDate(bestDay.date),
        })}
      />
      {limits.length > 0 && (
        <Text variant="caption" className="text-center">
          {limits.join(' · ')}
        </Text>
      )}
      <StatTiles
        stats={[
          {
            illustration: spiralCalendar,
            value: activeDays.length,
            label: t('activeDays', { count: activeDays.length }),
          },
          {
            illustration: chartIncreasing,
            value: Number(average.toFixed(isDecimalMetric(metric) ? 1 : 0)),
            label: t('average'),
          },
          {
            illustration: glowingStar,
            value: bestDay.countedValue,
            label: t('best'),
          },
        ]}
      />
    </Card>
  );
}
