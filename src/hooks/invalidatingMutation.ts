import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import { useApi } from './runtime';

export type Mutation<Variables, Data = void> = UseMutationResult<
  Data,
  Error,
  Variables
>;

/**
 * A mutation that invalidates every query when it succeeds. It is for administrative changes,
 * which are rare and show on many screens: a renamed team is in Profile, Analytics and standings.
 */
export function useInvalidatingMutation<Variables, Data>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Data>,
): Mutation<Variables, Data> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess: () => {
      void queryClient.invalidateQueries();
    },
  });
}
