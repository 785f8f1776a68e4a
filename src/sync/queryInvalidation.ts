import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';

/** Refetches everything that a change of the member's own entries affects. */
export function invalidateActivityQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.home });
  void queryClient.invalidateQueries({ queryKey: queryKeys.challenges });
}
