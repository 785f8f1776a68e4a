import firstPlaceMedal from '@iconify-icons/fluent-emoji-flat/1st-place-medal';
import secondPlaceMedal from '@iconify-icons/fluent-emoji-flat/2nd-place-medal';
import thirdPlaceMedal from '@iconify-icons/fluent-emoji-flat/3rd-place-medal';
import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengeResults } from '../../../api/results';
import type { Schema } from '../../../api/types';
import { Avatar, HiddenAvatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { formatQuantity, formatRank } from '../../../i18n/formatters';
import type { Unit } from '../../../lib/challengeProgress';
import { formatNumber } from '../../../lib/format';

const MEDALS = [firstPlaceMedal, secondPlaceMedal, thirdPlaceMedal];

interface ResultRowProps {
  rank: number | null;
  name: string;
  detail?: string;
  score?: string;
  picture?: ReactNode;
  isOwn: boolean;
}

function ResultRow({
  rank,
  name,
  detail,
  score,
  picture,
  isOwn,
}: ResultRowProps): ReactElement {
  const medal = rank === null ? undefined : MEDALS[rank - 1];
  return (
    <View
      accessible
      role="group"
      aria-label={[rank && formatRank(rank), name, detail, score]
        .filter(Boolean)
        .join(', ')}
      className={clsx(
        '-mx-2 min-h-13 flex-row items-center gap-2.5 rounded-field px-2 py-1.5',
        isOwn && 'bg-primarySoft',
      )}
    >
      {rank !== null && (
        <View className="min-w-7 items-center">
          {medal ? (
            <Illustration source={medal} size={28} />
          ) : (
            <Text variant="caption" weight="medium">
              {formatNumber(rank)}
            </Text>
          )}
        </View>
      )}
      {picture}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text weight="medium">{name}</Text>
          {detail !== undefined && (
            <Text variant="footnote" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {score !== undefined && (
          <Text variant="caption" weight="medium" color="text">
            {score}
          </Text>
        )}
      </View>
    </View>
  );
}

interface WinnersCardProps {
  title: string;
  winners: Schema<'Winner'>[];
  /** Can exceed the length of `winners`, which the server limits. */
  totalCount: number;
  unit: Unit;
}

export function WinnersCard({
  title,
  winners,
  totalCount,
  unit,
}: WinnersCardProps): ReactElement | null {
  const { t } = useTranslation('community', { keyPrefix: 'results' });
  if (winners.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <View>
        {winners.map(({ rank, member, isCurrentMember }, index) =>
          member ? (
            <ResultRow
              key={index}
              rank={rank}
              name={
                isCurrentMember
                  ? t('you', { alias: member.alias })
                  : member.alias
              }
              detail={member.teamName}
              score={formatQuantity(member.total, unit)}
              picture={<Avatar name={member.avatar} />}
              isOwn={isCurrentMember}
            />
          ) : (
            <ResultRow
              key={index}
              rank={rank}
              name={t('hiddenMember')}
              detail={t('hiddenHint')}
              picture={<HiddenAvatar />}
              isOwn={false}
            />
          ),
        )}
      </View>
      {totalCount > winners.length && (
        <Text variant="caption" className="text-center">
          {t('moreWinners', {
            value: formatNumber(totalCount - winners.length),
          })}
        </Text>
      )}
    </Card>
  );
}

/** The first three teams, and the member's own team at any rank. */
export function TeamsCard({
  results,
  unit,
}: {
  results: ChallengeResults;
  unit: Unit;
}): ReactElement | null {
  const { t } = useTranslation('community', { keyPrefix: 'results' });
  const { ownTeam, topTeams } = results;
  const isOwnTeamListed = topTeams.some(
    team => team.teamId === ownTeam?.teamId,
  );
  const teams = ownTeam && !isOwnTeamListed ? [...topTeams, ownTeam] : topTeams;
  if (teams.length === 0) {
    return null;
  }
  return (
    <Card title={t('teams')}>
      <View>
        {teams.map(({ teamId, rank, name, score }) => (
          <ResultRow
            key={teamId}
            rank={rank}
            name={name}
            detail={teamId === ownTeam?.teamId ? t('ownTeam') : undefined}
            score={formatQuantity(score, unit)}
            isOwn={teamId === ownTeam?.teamId}
          />
        ))}
      </View>
    </Card>
  );
}
