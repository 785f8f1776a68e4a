import clsx from 'clsx';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type {
  IndividualStanding,
  OwnStanding,
  TeamStanding,
} from '../../../api/leaderboards';
import { Avatar } from '../../../components/Avatar';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useIsNarrowWindow } from '../../../components/useIsNarrowWindow';
import { joinDetails } from '../../../i18n/challengeText';
import { toCountOptions } from '../../../i18n/countOptions';
import { describeStanding, formatRank } from '../../../i18n/formatters';
import { roundScore, type Unit } from '../../../lib/challengeProgress';
import { formatNumber } from '../../../lib/format';
import { FLOATING_SHADOW } from '../../../themes/palettes';

const ROW_CLASSES =
  '-mx-2 min-h-13 flex-row items-center gap-2.5 rounded-field px-2 py-1.5';

interface StandingContentProps {
  rank: number;
  name: string;
  detail: string;
  score: number;
  /** Longer text is truncated, so that the scores stay in one column. */
  nameLineCount?: number;
  detailLineCount?: number;
  leading?: ReactNode;
  children?: ReactNode;
}

function StandingContent({
  rank,
  name,
  detail,
  score,
  nameLineCount = 1,
  detailLineCount = 1,
  leading,
  children,
}: StandingContentProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const detailText = (
    <Text variant="footnote" numberOfLines={detailLineCount}>
      {detail}
    </Text>
  );
  return (
    <>
      <Text
        variant="caption"
        weight="medium"
        className={clsx('text-center', isLargeText ? 'min-w-9' : 'min-w-5')}
      >
        {formatNumber(rank)}
      </Text>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View
            className={clsx(
              'grow',
              isLargeText ? 'basis-full' : 'basis-[5.5rem]',
            )}
          >
            <Text weight="medium" numberOfLines={nameLineCount}>
              {name}
            </Text>
            {!isNarrow && detailText}
          </View>
          <Text weight="medium">{formatNumber(score)}</Text>
        </View>
        {isNarrow && detailText}
        {children}
      </View>
    </>
  );
}

interface IndividualRowProps {
  standing: IndividualStanding;
  unit: Unit;
  onSelect: (standing: IndividualStanding) => void;
}

/** Memoized, like the other rows, so that a live update renders only the standings that changed. */
export const IndividualRow = memo(function IndividualRowView({
  standing,
  unit,
  onSelect,
}: IndividualRowProps): ReactElement {
  const { rank, alias, avatar, teamName, total } = standing;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        describeStanding(rank, alias, total, unit),
        teamName,
      )}
      onPress={() => onSelect(standing)}
      className={clsx(ROW_CLASSES, 'active:bg-field')}
    >
      <StandingContent
        rank={rank}
        name={alias}
        detail={teamName}
        score={total}
        leading={<Avatar name={avatar} size={36} />}
      />
    </Pressable>
  );
});

export const OwnRow = memo(function OwnRowView({
  standing,
  unit,
}: {
  standing: OwnStanding;
  unit: Unit;
}): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { rank, avatar, teamName, total, nextRank, isHidden } = standing;
  const name = t('you', { alias: standing.alias });
  const detail = joinDetails(
    isHidden ? t('hidden') : teamName,
    nextRank &&
      t('behind', {
        gap: formatNumber(nextRank.gap),
        rank: formatRank(nextRank.rank),
      }),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        describeStanding(rank, name, total, unit),
        detail,
      )}
      className={clsx(ROW_CLASSES, 'bg-primarySoft')}
    >
      <StandingContent
        rank={rank}
        name={name}
        detail={detail}
        detailLineCount={2}
        score={total}
        leading={<Avatar name={avatar} size={36} />}
      />
    </View>
  );
});

interface TeamRowProps {
  standing: TeamStanding;
  unit: Unit;
  /** Shows the division behind the score. */
  isAverage: boolean;
  isOwn: boolean;
  /** The score that fills the bar. */
  topScore: number;
  onSelect: (standing: TeamStanding) => void;
}

export const TeamRow = memo(function TeamRowView({
  standing,
  unit,
  isAverage,
  isOwn,
  topScore,
  onSelect,
}: TeamRowProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { rank, total, memberCount } = standing;
  const score = isAverage ? roundScore(standing.score) : standing.score;
  const name = isOwn ? t('yourTeam', { name: standing.name }) : standing.name;
  const members = t('memberCount', toCountOptions(memberCount));
  const detail = isAverage
    ? t('average', { total: formatNumber(total), members })
    : members;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        describeStanding(rank, name, score, unit),
        detail,
      )}
      onPress={() => onSelect(standing)}
      className={clsx(
        ROW_CLASSES,
        'pb-3 active:bg-field',
        isOwn && 'bg-primarySoft',
      )}
    >
      <StandingContent
        rank={rank}
        name={name}
        detail={detail}
        score={score}
        nameLineCount={2}
        detailLineCount={2}
      >
        <View className="pt-1.5">
          <ProgressBar progress={score / topScore} height={6} />
        </View>
      </StandingContent>
    </Pressable>
  );
});

/** A card around one row, for a screen's footer. */
export function PinnedRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="rounded-card bg-primarySoft px-4 py-1"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      {children}
    </View>
  );
}
