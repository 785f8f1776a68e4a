import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type ServerConnections = ResponseData<'get', '/connections'>;
export type StravaTokens = ResponseData<'post', '/strava/refresh'>;
export type StravaAuthorization = RequestData<'post', '/strava/token'>['body'];
export type HealthStoreStatus = RequestData<
  'put',
  '/connections/healthStore'
>['body']['status'];

export function fetchConnections(api: ApiClient): Promise<ServerConnections> {
  return api.get('/connections');
}

export async function putHealthStoreStatus(
  api: ApiClient,
  status: HealthStoreStatus,
  signal: AbortSignal,
): Promise<void> {
  await api.put('/connections/healthStore', { body: { status }, signal });
}

export async function createStravaAuthorizationUrl(
  api: ApiClient,
): Promise<string> {
  return (await api.post('/strava/authorize')).authorizationUrl;
}

export function exchangeStravaCode(
  api: ApiClient,
  body: StravaAuthorization,
  signal: AbortSignal,
): Promise<StravaTokens> {
  return api.post('/strava/token', { body, signal });
}

export function refreshStravaTokens(
  api: ApiClient,
  refreshToken: string,
  signal: AbortSignal,
): Promise<StravaTokens> {
  return api.post('/strava/refresh', { body: { refreshToken }, signal });
}

export async function disconnectStrava(
  api: ApiClient,
  refreshToken: string | null,
  signal: AbortSignal,
): Promise<void> {
  await api.post('/strava/disconnect', { body: { refreshToken }, signal });
}
