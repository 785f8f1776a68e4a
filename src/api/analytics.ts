import { getDateRange, type Period } from '../lib/period';
import type { ApiClient } from './client';
import type { ResponseData } from './types';

export type Analytics = ResponseData<'get', '/analytics'>;
export type AnalyticsChallengePage = ResponseData<
  'get',
  '/analytics/challenges'
>;
export type AnalyticsChallenge = AnalyticsChallengePage['items'][number];

export interface AnalyticsFilter {
  /** Not resolved to dates, so that yesterday's cached figures are found offline. */
  period: Period;
  challengeId?: string;
  teamId?: string;
}

export function fetchAnalytics(
  api: ApiClient,
  { period, ...ids }: AnalyticsFilter,
): Promise<Analytics> {
  return api.get('/analytics', { query: { ...getDateRange(period), ...ids } });
}

export function fetchAnalyticsChallenges(
  api: ApiClient,
  cursor?: string,
): Promise<AnalyticsChallengePage> {
  return api.get('/analytics/challenges', { query: { cursor } });
}
