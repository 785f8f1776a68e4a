import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HomeChallenge } from '../../../api/home';
import { Badge } from '../../../components/Badge';
import { PressableCard } from '../../../components/Card';
import { ChallengeHeading } from '../../../components/ChallengeHeading';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useChallengePrefetch } from '../../../hooks/challenges';
import { usePendingEntries } from '../../../hooks/entries';
import {
  describeGoalSuffix,
  describeTiming,
  joinDetails,
} from '../../../i18n/challengeText';
import { formatQuantity, formatRank } from '../../../i18n/formatters';
import { getGoalTotal } from '../../../lib/challengeProgress';
import { formatNumber } from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';

function describeTeam(
  { scope, teamName, teamRank, state, isExcluded }: HomeChallenge,
  t: TFunction<'home'>,
): string | null {
  if (isExcluded) {
    return t('card.notRanked');
  }
  if (scope === 'team') {
    return t('card.teamChallenge');
  }
  return teamRank === null || state === 'scheduled'
    ? null
    : t('card.teamRank', { team: teamName, rank: formatRank(teamRank) });
}

function describeToday(
  { state, kind, goalType, metric, todayValue }: HomeChallenge,
  t: TFunction<'home'>,
): string | null {
  if (todayValue > 0) {
    // A daily goal's total is in days, so today's figure needs its own unit.
    return t('card.today', {
      value:
        goalType === 'daily'
          ? formatQuantity(todayValue, metric)
          : formatNumber(todayValue),
    });
  }
  return state === 'active' && kind !== 'quiz' ? t('card.nothingToday') : null;
}

export const ProgressCard = memo(function ProgressCardView({
  challenge,
}: {
  challenge: HomeChallenge;
}): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  useChallengePrefetch(challenge.id);
  const isPending = usePendingEntries(challenge.id).length > 0;
  const total = getGoalTotal(challenge, challenge.total);
  const isGoalMet = total >= challenge.goal;
  const rank = challenge.total > 0 ? challenge.rank : null;
  const subtitle = joinDetails(
    describeTiming(challenge),
    describeTeam(challenge, t),
  );
  const goalSuffix = describeGoalSuffix(challenge);
  const todayText = describeToday(challenge, t);
  const label = joinDetails(
    challenge.title,
    `${formatNumber(total)} ${goalSuffix}`,
    todayText,
    isPending && t('card.pending'),
    rank !== null && t('card.spokenRank', { rank: formatRank(rank) }),
    subtitle,
  );

  return (
    <PressableCard
      label={label}
      onPress={() =>
        navigation.navigate('ChallengeDetail', { challengeId: challenge.id })
      }
    >
      <ChallengeHeading
        kind={challenge.kind}
        title={challenge.title}
        subtitle={subtitle}
        trailing={
          rank !== null && (
            <Badge label={t('card.rank', { rank: formatNumber(rank) })} />
          )
        }
      />
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            variant="caption"
            className={clsx(
              'grow',
              isLargeText ? 'basis-full' : 'basis-[7.5rem]',
            )}
          >
            <Text variant="heading">{formatNumber(total)}</Text> {goalSuffix}
          </Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
            {isPending && <Badge tone="warning" label={t('card.pending')} />}
            {isGoalMet && (
              <Badge tone="success" icon={Check} label={t('card.goalMet')} />
            )}
            {challenge.todayValue > 0 && (
              <Text variant="caption" weight="medium" color="success">
                {todayText}
              </Text>
            )}
            {challenge.todayValue === 0 && !isPending && !isGoalMet && (
              <Text variant="caption">{todayText}</Text>
            )}
          </View>
        </View>
        <ProgressBar
          progress={total / challenge.goal}
          color={KIND_STYLES[challenge.kind].color}
        />
      </View>
    </PressableCard>
  );
});
