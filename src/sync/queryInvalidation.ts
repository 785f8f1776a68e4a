import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';

const ACTIVITY_QUERY_KEYS = [
  queryKeys.home,
  queryKeys.challenges,
  queryKeys.achievements,
  queryKeys.allAnalytics,
];

/** Refetches everything that a change of the member's own activity affects. */
export function invalidateActivityQueries(queryClient: QueryClient): void {
  for (const queryKey of ACTIVITY_QUERY_KEYS) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
