import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type Challenge = ResponseData<'get', '/challenges/{id}'>;
export type ChallengePage = ResponseData<'get', '/challenges'>;
export type ChallengeFilter = NonNullable<
  RequestData<'get', '/challenges'>['query']
>;
export type ChallengeStatus = NonNullable<ChallengeFilter['status']>;

export function fetchChallenges(
  api: ApiClient,
  query: ChallengeFilter,
): Promise<ChallengePage> {
  return api.get('/challenges', { query });
}

export function fetchChallenge(api: ApiClient, id: string): Promise<Challenge> {
  return api.get('/challenges/{id}', { path: { id } });
}

export function joinChallenge(api: ApiClient, id: string): Promise<Challenge> {
  return api.post('/challenges/{id}/join', { path: { id } });
}

export function leaveChallenge(api: ApiClient, id: string): Promise<Challenge> {
  return api.post('/challenges/{id}/leave', { path: { id } });
}
