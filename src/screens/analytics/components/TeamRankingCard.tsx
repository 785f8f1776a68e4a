import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Analytics } from '../../../api/analytics';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { roundScore } from '../../../lib/challengeProgress';
import { formatNumber, formatPercent } from '../../../lib/format';
import { BarRow } from './BarRow';

const INITIAL_ROW_COUNT = 10;
const ADDED_ROW_COUNT = 25;

function TeamScoreCard({
  team,
}: {
  team: Analytics['teams'][number];
}): ReactElement {
  const { t } = useTranslation('analytics');
  return (
    <Card>
      <View>
        <Text variant="caption" role="heading">
          {t('teams.scoreTitle')}
        </Text>
        <Text variant="display">
          {team.score === null
            ? t('noValue')
            : formatNumber(roundScore(team.score))}
        </Text>
        <Text variant="caption">{team.name}</Text>
      </View>
    </Card>
  );
}

interface TeamRankingCardProps {
  teams: Analytics['teams'];
  /** Teams rank by score within one challenge, and by participation rate across challenges. */
  isRankedByScore: boolean;
}

export function TeamRankingCard({
  teams,
  isRankedByScore,
}: TeamRankingCardProps): ReactElement | null {
  const { t } = useTranslation('analytics');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const maxValue = isRankedByScore ? (teams[0]?.score ?? 0) : 100;
  const formatValue = (value: number): string =>
    isRankedByScore ? formatNumber(roundScore(value)) : formatPercent(value);
  if (teams.length === 1) {
    // A single team's rate would repeat the participation card.
    return isRankedByScore ? <TeamScoreCard team={teams[0]!} /> : null;
  }
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="subheading" role="heading">
          {t('teams.title')}
        </Text>
        <Text variant="footnote">
          {t(isRankedByScore ? 'teams.byScore' : 'teams.byRate')}
        </Text>
      </View>
      {teams
        .slice(0, rowCount)
        .map(({ teamId, rank, name, score, participationRate }) => {
          const value = isRankedByScore ? score : participationRate;
          const rankText = rank === null ? '' : formatNumber(rank);
          return (
            <BarRow
              key={teamId}
              prefix={rankText}
              label={name}
              value={value === null ? t('noValue') : formatValue(value)}
              progress={(value ?? 0) / maxValue}
            />
          );
        })}
      {teams.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t('teams.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
