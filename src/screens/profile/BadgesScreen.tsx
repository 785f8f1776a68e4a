import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAchievementsQuery } from '../../hooks/achievements';
import { toCountOptions } from '../../i18n/countOptions';
import { BadgeCard } from './components/BadgeCard';

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'badges' });
  const query = useAchievementsQuery();
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ badges, cheerCount, longestStreakDays }) => {
          const count = badges.filter(badge => badge.isEarned).length;
          const progressText = t('progress', { count, total: badges.length });
          return (
            <>
              <Card title={progressText}>
                <ProgressBar
                  progress={count / badges.length}
                  label={progressText}
                />
                <Text variant="caption">
                  {t('longestStreak', { count: longestStreakDays })}
                </Text>
                {cheerCount > 0 && (
                  <Text variant="caption" className="-mt-2">
                    {t('cheers', toCountOptions(cheerCount))}
                  </Text>
                )}
              </Card>
              <View className="flex-row flex-wrap gap-3">
                {badges.map(badge => (
                  <BadgeCard key={badge.kind} {...badge} />
                ))}
              </View>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
