import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Analytics } from '../../../api/analytics';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { formatNumber, formatPercent } from '../../../lib/format';

export function ParticipationCard({
  analytics,
}: {
  analytics: Analytics;
}): ReactElement {
  const { t } = useTranslation('analytics');
  const {
    participationRate,
    participationRateChange,
    activeMemberCount,
    memberCount,
  } = analytics;
  // A change from 0, as before a challenge's start, only repeats the rate.
  const hasPreviousActivity = Boolean(analytics.previousParticipationRate);
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text variant="caption" role="heading">
          {t('participation.title')}
        </Text>
        <Text variant="display">
          {participationRate === null
            ? t('noValue')
            : formatPercent(participationRate)}
        </Text>
        <Text variant="caption">
          {t('participation.counts', {
            count: memberCount,
            active: formatNumber(activeMemberCount),
            total: formatNumber(memberCount),
          })}
        </Text>
        {hasPreviousActivity && participationRateChange !== null && (
          <RateChange change={participationRateChange} />
        )}
      </View>
      <ProgressRing progress={(participationRate ?? 0) / 100} size={84} />
    </Card>
  );
}

function RateChange({ change }: { change: number }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'participation' });
  const value = formatNumber(Math.abs(change));
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1 pt-2">
      {change > 0 && (
        <Badge
          tone="success"
          icon={TrendingUp}
          label={t('increase', { value })}
        />
      )}
      {change < 0 && (
        <Badge
          tone="warning"
          icon={TrendingDown}
          label={t('decrease', { value })}
        />
      )}
      {change === 0 && <Badge tone="neutral" label={t('unchanged')} />}
      <Text variant="footnote">{t('comparison')}</Text>
    </View>
  );
}
