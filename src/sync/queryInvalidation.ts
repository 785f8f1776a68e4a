import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';

/** Refetches everything that a change of the member's own entries affects. */
export async function invalidateActivityQueries(
  queryClient: QueryClient,
): Promise<void> {
  await Promise.all(
    [queryKeys.home, queryKeys.challenges, queryKeys.achievements].map(
      queryKey => queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
