import type { ApiClient } from './client';
import type { Schema } from './types';

export type ChallengeResults = Schema<'ChallengeResults'>;

export function fetchResults(
  api: ApiClient,
  id: string,
): Promise<ChallengeResults> {
  return api.get('/challenges/{id}/results', { path: { id } });
}
