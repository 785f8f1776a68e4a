import type { ApiClient } from './client';
import type { ResponseData } from './types';

export type ExclusionPage = ResponseData<'get', '/challenges/{id}/exclusions'>;
export type Exclusion = ExclusionPage['items'][number];
export type HiddenTotal = ResponseData<
  'get',
  '/challenges/{id}/hidden-totals'
>['items'][number];

export interface NewExclusion {
  participationId: string;
  reason: string;
}

export function fetchExclusions(
  api: ApiClient,
  challengeId: string,
  cursor: string | undefined,
): Promise<ExclusionPage> {
  return api.get('/challenges/{id}/exclusions', {
    path: { id: challengeId },
    query: { cursor },
  });
}

export async function fetchHiddenTotals(
  api: ApiClient,
  challengeId: string,
): Promise<HiddenTotal[]> {
  const { items } = await api.get('/challenges/{id}/hidden-totals', {
    path: { id: challengeId },
  });
  return items;
}

export function excludeParticipation(
  api: ApiClient,
  { participationId, reason }: NewExclusion,
): Promise<void> {
  return api.put('/participations/{id}/exclusion', {
    path: { id: participationId },
    body: { reason },
  });
}

export function restoreParticipation(
  api: ApiClient,
  participationId: string,
): Promise<void> {
  return api.delete('/participations/{id}/exclusion', {
    path: { id: participationId },
  });
}
