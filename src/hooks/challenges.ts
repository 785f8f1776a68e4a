import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchChallenge,
  fetchChallenges,
  joinChallenge,
  leaveChallenge,
  type Challenge,
  type ChallengeFilter,
  type ChallengePage,
} from '../api/challenges';
import type { ApiClient } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi } from './runtime';

type ParticipationMutation = Mutation<string, Challenge>;

/** Refetches a challenge, everything under it, and the screens that list it. */
export async function invalidateChallenge(
  queryClient: QueryClient,
  challengeId: string,
): Promise<void> {
  const keys = [
    queryKeys.challenge(challengeId),
    queryKeys.challengeLists,
    queryKeys.home,
  ];
  await Promise.all(
    keys.map(queryKey => queryClient.invalidateQueries({ queryKey })),
  );
}

export function useChallengesQuery(
  filter: ChallengeFilter,
): PagedQuery<ChallengePage> {
  return usePagedQuery(queryKeys.challengeList(filter), (api, cursor) =>
    fetchChallenges(api, { ...filter, cursor }),
  );
}

export function useChallengeQuery(
  challengeId: string,
): UseQueryResult<Challenge> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.challenge(challengeId),
    queryFn: () => fetchChallenge(api, challengeId),
    subscribed: useIsFocused(),
  });
}

/** Fetches a challenge that is not cached yet, so that its first entry can be logged offline. */
export function useChallengePrefetch(challengeId: string): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    const queryKey = queryKeys.challenge(challengeId);
    if (queryClient.getQueryData(queryKey) !== undefined) {
      return;
    }
    // It is marked stale, so that opening the challenge still fetches the current figures.
    void queryClient
      .prefetchQuery({
        queryKey,
        queryFn: () => fetchChallenge(api, challengeId),
      })
      .then(() =>
        queryClient.invalidateQueries({
          queryKey,
          exact: true,
          refetchType: 'none',
        }),
      );
  }, [api, challengeId, queryClient]);
}

function useParticipationMutation(
  sendRequest: (api: ApiClient, challengeId: string) => Promise<Challenge>,
): ParticipationMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: challengeId => sendRequest(api, challengeId),
    onSuccess: challenge => {
      queryClient.setQueryData(queryKeys.challenge(challenge.id), challenge);
      return invalidateChallenge(queryClient, challenge.id);
    },
  });
}

export function useJoinChallengeMutation(): ParticipationMutation {
  return useParticipationMutation(joinChallenge);
}

export function useLeaveChallengeMutation(): ParticipationMutation {
  return useParticipationMutation(leaveChallenge);
}
