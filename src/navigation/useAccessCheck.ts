import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasStatus } from '../api/ApiError';
import { queryKeys } from '../api/queryKeys';

/**
 * Reloads the account after a 403, which can mean that the member was removed
 * or demoted, or that the plan has ended.
 */
export function useAccessCheck(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    function checkAccess(error: unknown): void {
      if (hasStatus(error, 403)) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
    }
    const unsubscribeQueries = queryClient.getQueryCache().subscribe(event => {
      const isFailure =
        event.type === 'updated' && event.action.type === 'error';
      if (isFailure && !matchQuery({ queryKey: queryKeys.me }, event.query)) {
        checkAccess(event.query.state.error);
      }
    });
    const unsubscribeMutations = queryClient
      .getMutationCache()
      .subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          checkAccess(event.action.error);
        }
      });
    return () => {
      unsubscribeQueries();
      unsubscribeMutations();
    };
  }, [queryClient]);
}
