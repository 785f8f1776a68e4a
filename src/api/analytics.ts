import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type Analytics = ResponseData<'get', '/analytics'>;
export type AnalyticsFilter = NonNullable<
  RequestData<'get', '/analytics'>['query']
>;

export function fetchAnalytics(
  api: ApiClient,
  query: AnalyticsFilter,
): Promise<Analytics> {
  return api.get('/analytics', { query });
}
