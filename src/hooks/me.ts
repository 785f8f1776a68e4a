import {
  matchQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { fetchMe, updateMe, type Me, type ProfileChanges } from '../api/me';
import { queryKeys } from '../api/queryKeys';
import type { Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export interface Membership {
  member: NonNullable<Me['member']>;
  organization: NonNullable<Me['organization']>;
}

/** Fields that also change leaderboards, feeds and member lists. */
const PUBLIC_FIELDS: (keyof ProfileChanges)[] = ['alias', 'avatar', 'isHidden'];

/** The signed-in account, or null when nobody is signed in. */
export const MeContext = createContext<Me | null>(null);

export function useMeQuery(): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => fetchMe(api) });
}

export function useUpdateMeMutation(): Mutation<ProfileChanges, Me> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateMe(api, changes),
    onSuccess: (me, changes) => {
      queryClient.setQueryData(queryKeys.me, me);
      if (PUBLIC_FIELDS.some(field => field in changes)) {
        void queryClient.invalidateQueries();
      }
    },
  });
}

/** Removes every cached query but the account's own. */
export function removeOrganizationQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: query =>
      !matchQuery({ queryKey: queryKeys.me, exact: true }, query),
  });
}

/** Returns the account, on screens that need one. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) {
    throw new Error('useMe requires a signed-in account');
  }
  return me;
}

/** Returns the caller's member and organization, on screens that need both. */
export function useMembership(): Membership {
  const { member, organization } = useMe();
  if (!member || !organization) {
    throw new Error('useMembership requires an account with an organization');
  }
  return { member, organization };
}
