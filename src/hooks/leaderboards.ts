import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchIndividualStandings,
  fetchLeaderboard,
  fetchTeamStandings,
  type Leaderboard,
} from '../api/leaderboards';
import { queryKeys } from '../api/queryKeys';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

/** The top of both leaderboards, with the caller's own standings. */
export function useLeaderboardQuery(
  challengeId: string,
): UseQueryResult<Leaderboard> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.leaderboard(challengeId),
    queryFn: () => fetchLeaderboard(api, challengeId),
    subscribed: useIsFocused(),
  });
}

export function useIndividualStandingsQuery(
  challengeId: string,
): PagedQuery<Leaderboard['individuals']> {
  return usePagedQuery(
    queryKeys.individualStandings(challengeId),
    (api, cursor) => fetchIndividualStandings(api, challengeId, cursor),
  );
}

export function useTeamStandingsQuery(
  challengeId: string,
): PagedQuery<Leaderboard['teams']> {
  return usePagedQuery(queryKeys.teamStandings(challengeId), (api, cursor) =>
    fetchTeamStandings(api, challengeId, cursor),
  );
}
