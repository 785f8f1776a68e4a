import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchAnalytics,
  fetchAnalyticsChallenges,
  type Analytics,
  type AnalyticsChallengePage,
  type AnalyticsFilter,
} from '../api/analytics';
import { queryKeys } from '../api/queryKeys';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

export function useAnalyticsQuery(
  filter: AnalyticsFilter,
): UseQueryResult<Analytics> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.analytics(filter),
    queryFn: () => fetchAnalytics(api, filter),
    subscribed: useIsFocused(),
  });
}

export function useAnalyticsChallengesQuery(): PagedQuery<AnalyticsChallengePage> {
  return usePagedQuery(queryKeys.analyticsChallenges, fetchAnalyticsChallenges);
}
