import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Confetti } from '../../../components/Confetti';
import { FittedTitle } from '../../../components/FittedTitle';
import { Illustration, KindTile } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { usePendingEntries } from '../../../hooks/entries';
import {
  describeGoal,
  describeGoalSuffix,
  describeTiming,
} from '../../../i18n/challengeText';
import { toCountOptions } from '../../../i18n/countOptions';
import { formatQuantity, formatShortQuantity } from '../../../i18n/formatters';
import {
  getGoalPercentage,
  getGoalTotal,
  getPace,
  getScoreUnit,
  type Pace,
} from '../../../lib/challengeProgress';
import { getToday } from '../../../lib/dates';
import {
  formatDateRange,
  formatNumber,
  formatPercent,
} from '../../../lib/format';
import { KIND_STYLES } from '../../../themes/challengeKinds';

const RING_SIZE = 108;

export function showsProgress({ participation, state }: Challenge): boolean {
  return participation !== null && state !== 'scheduled';
}

/** The caller's progress, or an introduction until the challenge has started for them. */
export function ChallengeSummary({
  challenge,
}: {
  challenge: Challenge;
}): ReactElement {
  return showsProgress(challenge) ? (
    <Progress
      challenge={challenge}
      total={getGoalTotal(challenge, challenge.participation?.total ?? 0)}
    />
  ) : (
    <Introduction challenge={challenge} />
  );
}

function Introduction({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'summary' });
  const { description, prize, participantCount, state } = challenge;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-4">
        <KindTile kind={challenge.kind} size={88} />
        <View className="min-w-32 flex-1 items-start gap-1">
          <Badge
            label={describeTiming(challenge)}
            tone={state === 'ended' ? 'neutral' : 'primary'}
          />
          <Text variant="heading">{describeGoal(challenge)}</Text>
          <Text variant="footnote">
            {formatDateRange(challenge.startDate, challenge.endDate)}
          </Text>
          {state !== 'draft' && (
            <Text variant="footnote">
              {t('participants', toCountOptions(participantCount))}
            </Text>
          )}
        </View>
      </View>
      {description !== null && <Text>{description}</Text>}
      {prize !== null && <Notice icon={Gift} message={t('prize', { prize })} />}
    </Card>
  );
}

function findPace(challenge: Challenge, total: number): Pace | null {
  const { state, kind, goal, goalType, participation, startDate, endDate } =
    challenge;
  if (
    state !== 'active' ||
    kind === 'quiz' ||
    total >= goal ||
    !participation?.isJoined
  ) {
    return null;
  }
  const joinDate = participation.joinedSpans[0]?.from ?? startDate;
  const isLateJoiner = goalType !== 'shared' && joinDate > startDate;
  return getPace({
    goal,
    total,
    unit: getScoreUnit(challenge),
    startDate: isLateJoiner ? joinDate : startDate,
    endDate,
    today: getToday(),
  });
}

function Progress({
  challenge,
  total,
}: {
  challenge: Challenge;
  total: number;
}): ReactElement {
  const { t } = useTranslation('challenge', { keyPrefix: 'summary' });
  const { goal, dailyTarget, metric } = challenge;
  const { color, illustration } = KIND_STYLES[challenge.kind];
  const isPending = usePendingEntries(challenge.id).length > 0;
  const isGoalMet = total >= goal;
  const pace = findPace(challenge, total);
  const dailyText =
    dailyTarget === null
      ? pace &&
        t('dailyAmount', {
          amount: formatShortQuantity(pace.dailyAmount, metric),
        })
      : t('dailyTarget', { amount: formatQuantity(dailyTarget, metric) });
  return (
    <View className="flex-row flex-wrap items-center gap-4 rounded-card bg-surface p-4">
      <ProgressRing
        progress={total / goal}
        size={RING_SIZE}
        color={color}
        label={t('progress')}
      >
        <Illustration source={illustration} size={30} />
        <Text variant="compact" weight="semibold">
          {formatPercent(getGoalPercentage(total, goal), 0)}
        </Text>
      </ProgressRing>
      <View className="min-w-32 flex-1 gap-1">
        <View
          accessible
          aria-label={`${formatNumber(total)} ${describeGoalSuffix(challenge)}`}
          role="summary"
        >
          <FittedTitle>{formatNumber(total)}</FittedTitle>
          <Text variant="caption">{describeGoalSuffix(challenge)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {isGoalMet && (
            <Badge tone="success" icon={PartyPopper} label={t('goalMet')} />
          )}
          {pace?.isOnPace === true && (
            <Badge tone="success" icon={TrendingUp} label={t('onPace')} />
          )}
          {pace?.isOnPace === false && (
            <Badge tone="neutral" icon={TrendingDown} label={t('behind')} />
          )}
          {isPending && <Badge tone="warning" label={t('pending')} />}
          <Text variant="footnote">{describeTiming(challenge)}</Text>
        </View>
        {dailyText !== null && <Text variant="footnote">{dailyText}</Text>}
      </View>
      {isGoalMet && <Confetti />}
    </View>
  );
}
