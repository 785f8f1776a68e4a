import {
  matchQuery,
  MutationCache,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { hasStatus } from './ApiError';
import { queryKeys } from './queryKeys';

/** The event stream invalidates sooner whatever changes within this time. */
const STALE_TIME_MS = 30_000;
/**
 * Short, because a mutation's variables can hold a password. Not zero, because
 * a pending mutation without observers is polled at this interval.
 */
const MUTATION_GC_TIME_MS = 1_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the stored cache. */
      isTransient?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  /** A 403 can mean that the member was removed or demoted, or that the plan has ended. */
  function reloadAccountIfForbidden(error: unknown): void {
    if (hasStatus(error, 403)) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onError: reloadAccountIfForbidden }),
    queryCache: new QueryCache({
      onError(error, query) {
        if (!matchQuery({ queryKey: queryKeys.me }, query)) {
          reloadAccountIfForbidden(error);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // A failed query keeps its data and is refetched on reconnection.
        networkMode: 'offlineFirst',
        retry: false,
        staleTime: STALE_TIME_MS,
        // Screens that are not open must stay readable offline.
        gcTime: Infinity,
      },
      mutations: {
        // Only entries are queued; any other write fails at once when offline.
        networkMode: 'always',
        gcTime: MUTATION_GC_TIME_MS,
      },
    },
  });
  return queryClient;
}
