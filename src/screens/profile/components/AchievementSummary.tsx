import fire from '@iconify-icons/fluent-emoji-flat/fire';
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Achievements } from '../../../api/achievements';
import type { QueryStatus } from '../../../components/QueryState';
import { StatTiles } from '../../../components/StatTiles';
import { StatTilesFallback } from '../../../components/StatTilesFallback';

export function AchievementSummary({
  query,
}: {
  query: QueryStatus<Achievements>;
}): ReactElement {
  const { t } = useTranslation('profile');
  if (!query.data) {
    return <StatTilesFallback query={query} errorMessage={t('stats.failed')} />;
  }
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
