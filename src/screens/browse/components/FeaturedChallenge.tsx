import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import {
  describeGoal,
  describeTiming,
  joinDetails,
} from '../../../i18n/challengeText';
import { toCountOptions } from '../../../i18n/countOptions';
import { formatQuantity } from '../../../i18n/formatters';
import { countDates } from '../../../lib/dates';
import { KIND_STYLES } from '../../../themes/challengeKinds';
import type { ChallengeCardProps } from './ChallengeCard';

const MAX_SHORT_TITLE_LENGTH = 20;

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
  const isNarrow = useIsNarrowWindow();
  const shortTitleVariant = isNarrow ? 'titleSmall' : 'title';
  const timing = describeTiming(challenge);
  const duration = formatQuantity(countDates(startDate, endDate), 'days');
  const goal =
    goalType === 'daily'
      ? describeGoal(challenge)
      : t('featured.goal', { goal: describeGoal(challenge), duration });
  const joinText = t('featured.join', toCountOptions(participantCount));
  return (
    <View
      className="overflow-hidden rounded-card"
      style={{ backgroundColor: bannerColor }}
    >
      <View className="absolute -right-9 bottom-0 top-0 justify-center">
        <View
          className={clsx(
            'items-center justify-center rounded-full bg-white/15',
            isNarrow ? 'h-36 w-36 pr-8' : 'h-48 w-48 pr-6',
          )}
        >
          <Illustration source={illustration} size={isNarrow ? 72 : 96} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={joinDetails(title, goal, timing)}
        onPress={onOpen}
        className="absolute inset-0 active:bg-white/10"
      />
      <View
        aria-hidden
        pointerEvents="none"
        className={clsx('gap-1 pl-5 pt-5', isNarrow ? 'pr-28' : 'pr-32')}
      >
        <Text variant="footnote" weight="medium" color="white">
          {timing}
        </Text>
        <Text
          variant={
            title.length > MAX_SHORT_TITLE_LENGTH ? 'label' : shortTitleVariant
          }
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
            aria-label={t('featured.joinLabel', { action: joinText, title })}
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
              {joinText}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
