import fire from '@iconify-icons/fluent-emoji-flat/fire';
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Achievements } from '../../../api/achievements';
import { Notice } from '../../../components/Notice';
import type { QueryStatus } from '../../../components/QueryState';
import { Skeleton } from '../../../components/Skeleton';
import { StatTiles } from '../../../components/StatTiles';

export function AchievementSummary({
  query,
}: {
  query: QueryStatus<Achievements>;
}): ReactElement {
  const { t } = useTranslation(['profile', 'components']);
  if (query.data) {
    const { streakDays, goalsMetCount, badges } = query.data;
    const badgeCount = badges.filter(badge => badge.isEarned).length;
    return (
      <StatTiles
        stats={[
          { illustration: fire, value: streakDays, label: t('stats.streak') },
          {
            illustration: trophy,
            value: goalsMetCount,
            label: t('stats.goalsMet', { count: goalsMetCount }),
          },
          {
            illustration: sportsMedal,
            value: badgeCount,
            label: t('stats.badges', { count: badgeCount }),
          },
        ]}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="neutral"
        message={t('stats.failed')}
        action={{ label: t('components:retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        <View className="h-[86px] flex-1 rounded-field bg-track" />
        <View className="h-[86px] flex-1 rounded-field bg-track" />
        <View className="h-[86px] flex-1 rounded-field bg-track" />
      </View>
    </Skeleton>
  );
}
