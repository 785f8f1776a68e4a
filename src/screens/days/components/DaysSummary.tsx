import chartIncreasing from '@iconify-icons/fluent-emoji-flat/chart-increasing';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import type { Day } from '../../../api/entries';
import { Card } from '../../../components/Card';
import { ChallengeHeading } from '../../../components/ChallengeHeading';
import { StatTiles } from '../../../components/StatTiles';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/challengeText';
import { formatQuantity, formatShortQuantity } from '../../../i18n/formatters';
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
  const limitsText = joinDetails(
    dailyTarget !== null &&
      t('target', { quantity: formatQuantity(dailyTarget, metric) }),
    dailyCap !== null &&
      t('cap', { quantity: formatQuantity(dailyCap, metric) }),
  );

  return (
    <Card>
      <ChallengeHeading
        kind={kind}
        title={challenge.title}
        subtitle={t('private')}
      />
      <DaysChart
        bars={bars}
        target={dailyTarget}
        color={KIND_STYLES[kind].color}
        label={t('chartLabel', {
          best: formatQuantity(bestDay.countedValue, metric),
          date: formatDate(bestDay.date),
        })}
      />
      {limitsText !== '' && (
        <Text variant="caption" className="text-center">
          {limitsText}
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
            value: formatShortQuantity(
              Number(average.toFixed(isDecimalMetric(metric) ? 1 : 0)),
              metric,
            ),
            label: t('average'),
          },
          {
            illustration: glowingStar,
            value: formatShortQuantity(bestDay.countedValue, metric),
            label: t('best'),
          },
        ]}
      />
    </Card>
  );
}
