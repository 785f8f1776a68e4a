import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyticsChallenge } from '../../api/analytics';
import { ChipRow } from '../../components/Chip';
import { LargeHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAnalyticsQuery } from '../../hooks/analytics';
import { useMembership } from '../../hooks/me';
import { useIsHr } from '../../hooks/roles';
import { getToday } from '../../lib/dates';
import type { Period } from '../../lib/period';
import { ChallengeFilter, TeamFilter } from './components/Filters';
import { FunnelCard } from './components/FunnelCard';
import { ParticipationCard } from './components/ParticipationCard';
import { PeriodFilter } from './components/PeriodFilter';
import { TeamRankingCard } from './components/TeamRankingCard';
import { TrendCard } from './components/TrendCard';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const isHr = useIsHr();
  const { member } = useMembership();
  const [period, setPeriod] = useState<Period>(14);
  const [challengeId, setChallengeId] = useState<string>();
  const [teamId, setTeamId] = useState<string>();
  const query = useAnalyticsQuery({
    period,
    challengeId,
    teamId,
  });

  const selectChallenge = (challenge: AnalyticsChallenge | undefined): void => {
    setChallengeId(challenge?.id);
    // Recent days would show nothing of a challenge that has ended.
    if (challenge && challenge.endDate < getToday()) {
      setPeriod({ from: challenge.startDate, to: challenge.endDate });
    }
  };

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <LargeHeader
          title={t('title')}
          overline={isHr ? undefined : member.teamName}
          actions={
            isHr && (
              <IconButton
                icon={FileText}
                label={t('reports')}
                onPress={() => navigation.navigate('Reports')}
              />
            )
          }
        />
      }
    >
      <ChipRow>
        <PeriodFilter value={period} onChange={setPeriod} />
        <ChallengeFilter value={challengeId} onChange={selectChallenge} />
        {isHr && <TeamFilter value={teamId} onChange={setTeamId} />}
      </ChipRow>
      <QueryState query={query}>
        {analytics => (
          <>
            <ParticipationCard analytics={analytics} />
            <TrendCard trend={analytics.trend} metric={analytics.metric} />
            <TeamRankingCard
              teams={analytics.teams}
              isRankedByScore={challengeId !== undefined}
            />
            <FunnelCard funnel={analytics.funnel} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
