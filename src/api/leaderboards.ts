import type { ApiClient } from './client';
import type { ResponseData } from './types';

export type Leaderboard = ResponseData<'get', '/challenges/{id}/leaderboard'>;
export type IndividualStanding = Leaderboard['individuals']['items'][number];
export type TeamStanding = Leaderboard['teams']['items'][number];
export type OwnStanding = NonNullable<Leaderboard['currentMember']>;

export function fetchLeaderboard(
  api: ApiClient,
  id: string,
): Promise<Leaderboard> {
  return api.get('/challenges/{id}/leaderboard', { path: { id } });
}

export function fetchIndividualStandings(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Leaderboard['individuals']> {
  return api.get('/challenges/{id}/leaderboard/individuals', {
    path: { id },
    query: { cursor },
  });
}

export function fetchTeamStandings(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Leaderboard['teams']> {
  return api.get('/challenges/{id}/leaderboard/teams', {
    path: { id },
    query: { cursor },
  });
}
