import fire from '@iconify-icons/fluent-emoji-flat/fire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '../../../api/home';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import { toLocalDate } from '../../../lib/dates';
import { formatDate, formatNumber } from '../../../lib/format';

export function StreakCard({
  streakDays,
  week,
  today,
}: Pick<Home, 'streakDays' | 'week' | 'today'>): ReactElement {
  const { t } = useTranslation('home');
  const ringSize = useIsNarrowWindow() ? 34 : 40;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Illustration source={fire} size={26} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="subheading" role="heading">
            {t('streak.title', { count: streakDays })}
          </Text>
          <Text variant="caption">{t('streak.thisWeek')}</Text>
        </View>
      </View>
      <View className="flex-row justify-between">
        {week.map(({ date, progress }) => (
          <View key={date} className="items-center gap-1">
            <Text
              aria-hidden
              variant="micro"
              weight={date === today ? 'semibold' : 'regular'}
              color={date === today ? 'primary' : 'textMuted'}
            >
              {formatDate(date, 'weekdayNarrow')}
            </Text>
            <ProgressRing
              progress={progress}
              size={ringSize}
              label={t('streak.day', { date: formatDate(date, 'long') })}
            >
              <Text
                variant="compact"
                color={date > today ? 'textMuted' : 'text'}
              >
                {formatNumber(toLocalDate(date).getDate())}
              </Text>
            </ProgressRing>
          </View>
        ))}
      </View>
    </Card>
  );
}
