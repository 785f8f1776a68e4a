import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import directHit from '@iconify-icons/fluent-emoji-flat/bullseye';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../api/types';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IllustrationTile } from '../../components/Illustration';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryState } from '../../components/QueryState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAchievementsQuery } from '../../hooks/achievements';
import { toCountOptions } from '../../i18n/countOptions';

const BADGE_ILLUSTRATIONS = {
  firstActivity: seedling,
  weekStreak: fire,
  monthStreak: glowingStar,
  goalMet: directHit,
  fiveGoalsMet: trophy,
  allRounder: artistPalette,
};

function BadgeRow({ kind, isEarned }: Schema<'Badge'>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'badges' });
  return (
    <Row
      title={t(`${kind}.title`)}
      subtitle={t(`${kind}.condition`)}
      leading={
        <View className={isEarned ? 'opacity-100' : 'opacity-30'}>
          <IllustrationTile
            source={BADGE_ILLUSTRATIONS[kind]}
            size={52}
            isRound
          />
        </View>
      }
      trailing={
        <View
          accessible
          role="img"
          aria-label={t(isEarned ? 'earned' : 'locked')}
        >
          <Icon
            icon={isEarned ? CircleCheck : Lock}
            color={isEarned ? 'success' : 'textMuted'}
          />
        </View>
      }
    />
  );
}

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'badges' });
  const query = useAchievementsQuery();
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonRows />}>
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
              <RowGroup>
                {badges.map(badge => (
                  <BadgeRow key={badge.kind} {...badge} />
                ))}
              </RowGroup>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
