import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import {
  describeGoal,
  describeTiming,
  joinDetails,
} from '../../../i18n/challengeText';
import { formatQuantity } from '../../../i18n/formatters';
import { countDates } from '../../../lib/dates';
import { formatNumber } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import type { ChallengeCardProps } from './ChallengeCard';

const MAX_LARGE_TITLE_LENGTH = 20;

/** A banner in the kind's color, for the next challenge to start. */
export function FeaturedChallenge({
  challenge,
  isJoining,
  onJoin,
  onOpen,
}: ChallengeCardProps): ReactElement {
  const { t } = useTranslation('browse');
  const { title, goalType, participantCount, startDate, endDate } = challenge;
  const { bannerColor, illustration } = KIND_STYLES[challenge.kind];
  const timing = describeTiming(challenge);
  const duration = formatQuantity(countDates(startDate, endDate), 'days');
  const goal =
    goalType === 'daily'
      ? describeGoal(challenge)
      : t('featured.goal', { goal: describeGoal(challenge), duration });
  const action = t('featured.join', {
    count: participantCount,
    value: formatNumber(participantCount),
  });
  return (
    <View
      className="overflow-hidden rounded-card"
      style={{ backgroundColor: bannerColor }}
    >
      <View className="absolute -right-9 bottom-0 top-0 justify-center">
        <View className="h-48 w-48 items-center justify-center rounded-full bg-white/15 pr-6">
          <Illustration source={illustration} size={96} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={joinDetails(title, goal, timing)}
        onPress={onOpen}
        className="absolute inset-0 active:bg-white/10"
      />
      <View aria-hidden pointerEvents="none" className="gap-1 pl-5 pr-32 pt-5">
        <Text variant="footnote" weight="medium" color="white">
          {timing}
        </Text>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'label' : 'title'}
          color="white"
        >
          {title}
        </Text>
        <Text variant="caption" color="white">
          {goal}
        </Text>
      </View>
      <View pointerEvents="box-none" className="items-start px-5 pb-5 pt-3">
        {challenge.participation?.isJoined ? (
          <Badge tone="success" icon={Check} label={t('joined')} />
        ) : (
          <Pressable
            role="button"
            aria-label={t('featured.joinLabel', { action, title })}
            aria-busy={isJoining}
            disabled={isJoining}
            onPress={onJoin}
            className="min-h-11 max-w-full flex-row items-center gap-2 rounded-field bg-white px-4 active:opacity-80"
          >
            {isJoining && <ActivityIndicator aria-hidden color={bannerColor} />}
            <Text
              variant="caption"
              weight="medium"
              className="shrink"
              style={{ color: bannerColor }}
            >
              {action}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
