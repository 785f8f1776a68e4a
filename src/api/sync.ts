import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

/** The server lists a member's Strava activities page by page within this request. */
const STRAVA_SYNC_TIMEOUT_MS = 60_000;

type HealthRequest = Extract<
  RequestData<'post', '/sync'>['body'],
  { source: 'healthStore' }
>;

export type HealthItem = NonNullable<HealthRequest['items']>[number];
export type SyncSummary = ResponseData<'post', '/sync'>;
/** The dates of a joined challenge that still accept entries. */
export type SyncWindow = ResponseData<'get', '/sync/windows'>['items'][number];

export async function fetchSyncWindows(
  api: ApiClient,
  signal: AbortSignal,
): Promise<SyncWindow[]> {
  return (await api.get('/sync/windows', { signal })).items;
}

export function syncHealthStore(
  api: ApiClient,
  batch: Omit<HealthRequest, 'source'>,
  signal: AbortSignal,
): Promise<SyncSummary> {
  return api.post('/sync', {
    body: { source: 'healthStore', ...batch },
    signal,
  });
}

export function syncStrava(
  api: ApiClient,
  accessToken: string,
  signal: AbortSignal,
): Promise<SyncSummary> {
  return api.post('/sync', {
    body: { source: 'strava', accessToken },
    signal,
    timeout: STRAVA_SYNC_TIMEOUT_MS,
  });
}
