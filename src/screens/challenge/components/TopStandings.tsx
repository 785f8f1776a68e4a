import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '../../../api/challenges';
import type {
  IndividualStanding,
  Leaderboard,
} from '../../../api/leaderboards';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import {
  QueryFallback,
  StaleDataNotice,
  useIsStale,
} from '../../../components/QueryState';
import { Skeleton, SkeletonRow } from '../../../components/Skeleton';
import { useChallengeQuery } from '../../../hooks/challenges';
import { useLeaderboardQuery } from '../../../hooks/leaderboards';
import { getScoreUnit } from '../../../lib/challengeProgress';
import { Podium, PODIUM_SIZE } from './Podium';
import { IndividualRow, OwnRow, TeamRow } from './StandingRows';
import { useParticipantSheet } from './useParticipantSheet';
import { useTeamSheet } from './useTeamSheet';

const TOP_COUNT = 5;

interface BoardProps {
  challenge: Challenge;
  leaderboard: Leaderboard;
}

/** The first rows of a leaderboard and the caller's own, with a link to the rest. */
export function TopStandings({
  challenge,
  board,
}: {
  challenge: Challenge;
  board: 'people' | 'teams';
}): ReactElement {
  const { t } = useTranslation('leaderboard');
  const navigation = useNavigation();
  const query = useLeaderboardQuery(challenge.id);
  const hasScreenNotice = useIsStale(useChallengeQuery(challenge.id));
  const leaderboard = query.data;
  if (!leaderboard) {
    const skeleton = (
      <Skeleton>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  const isPeople = board === 'people';
  const rowCount = (isPeople ? leaderboard.individuals : leaderboard.teams)
    .items.length;
  if (rowCount === 0 && !(isPeople && leaderboard.currentMember)) {
    return (
      <EmptyState
        illustration={trophy}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  const Board = isPeople ? TopIndividuals : TopTeams;
  return (
    <View className="-mb-2 gap-1">
      {!hasScreenNotice && <StaleDataNotice query={query} />}
      <Board challenge={challenge} leaderboard={leaderboard} />
      {rowCount > TOP_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t(isPeople ? 'seeAllPeople' : 'seeAllTeams')}
          onPress={() =>
            navigation.navigate('Leaderboard', {
              challengeId: challenge.id,
              board,
            })
          }
        />
      )}
    </View>
  );
}

function TopIndividuals({ challenge, leaderboard }: BoardProps): ReactElement {
  const { selectStanding, participantSheet } = useParticipantSheet(challenge);
  const unit = getScoreUnit(challenge);
  const own = leaderboard.currentMember;
  const isOwn = (standing: IndividualStanding): boolean =>
    standing.participationId === own?.participationId;
  const top = leaderboard.individuals.items.slice(0, TOP_COUNT);
  const scorers = top.filter(standing => standing.total > 0);
  const podium =
    scorers.length >= PODIUM_SIZE ? scorers.slice(0, PODIUM_SIZE) : [];
  return (
    <View>
      {podium.length > 0 && (
        <Podium
          standings={podium}
          unit={unit}
          ownParticipationId={own?.participationId}
          onSelect={selectStanding}
        />
      )}
      {top
        .slice(podium.length)
        .map(standing =>
          own && isOwn(standing) ? (
            <OwnRow key={standing.participationId} standing={own} unit={unit} />
          ) : (
            <IndividualRow
              key={standing.participationId}
              standing={standing}
              unit={unit}
              onSelect={selectStanding}
            />
          ),
        )}
      {own && !top.some(isOwn) && <OwnRow standing={own} unit={unit} />}
      {participantSheet}
    </View>
  );
}

function TopTeams({ challenge, leaderboard }: BoardProps): ReactElement {
  const { teams, currentTeam } = leaderboard;
  const { selectTeam, teamSheet } = useTeamSheet();
  const top = teams.items.slice(0, TOP_COUNT);
  const standings =
    currentTeam && !top.some(({ teamId }) => teamId === currentTeam.teamId)
      ? [...top, currentTeam]
      : top;
  return (
    <View>
      {standings.map(standing => (
        <TeamRow
          key={standing.teamId}
          standing={standing}
          unit={getScoreUnit(challenge)}
          isAverage={challenge.scoring === 'teamAverage'}
          isOwn={standing.teamId === currentTeam?.teamId}
          topScore={top[0]?.score ?? 0}
          onSelect={selectTeam}
        />
      ))}
      {teamSheet}
    </View>
  );
}
