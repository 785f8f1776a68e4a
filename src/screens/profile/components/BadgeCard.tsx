import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import directHit from '@iconify-icons/fluent-emoji-flat/bullseye';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../api/types';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IllustrationTile } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { MEDAL_COLORS } from '../../../themes/palettes';

const BADGE_ILLUSTRATIONS = {
  firstActivity: seedling,
  weekStreak: fire,
  monthStreak: glowingStar,
  goalMet: directHit,
  fiveGoalsMet: trophy,
  allRounder: artistPalette,
};

const [GOLD] = MEDAL_COLORS;

export function BadgeCard({ kind, isEarned }: Schema<'Badge'>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'badges' });
  const isLargeText = useIsLargeText();
  return (
    <Card
      className={clsx(
        'grow items-center',
        isLargeText ? 'basis-full' : 'basis-[8rem]',
      )}
    >
      <View>
        <View className={isEarned ? 'opacity-100' : 'opacity-40'}>
          <IllustrationTile
            source={BADGE_ILLUSTRATIONS[kind]}
            color={isEarned ? GOLD : undefined}
            size={76}
            isRound
          />
        </View>
        <View
          accessible
          role="img"
          aria-label={t(isEarned ? 'earned' : 'locked')}
          className={clsx(
            'absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full border-[3px] border-surface',
            isEarned ? 'bg-success' : 'bg-track',
          )}
        >
          <Icon
            icon={isEarned ? Check : Lock}
            color={isEarned ? 'surface' : 'textMuted'}
            size={14}
          />
        </View>
      </View>
      <View className="gap-0.5">
        <Text weight="medium" className="text-center">
          {t(`${kind}.title`)}
        </Text>
        <Text variant="caption" className="text-center">
          {t(`${kind}.condition`)}
        </Text>
      </View>
    </Card>
  );
}
