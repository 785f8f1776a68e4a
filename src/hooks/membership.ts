import { useMutation } from '@tanstack/react-query';
import { hasCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { fetchMe } from '../api/me';
import {
  createOrganization,
  joinOrganization,
  leaveOrganization,
  lookUpInvite,
  type InviteLookup,
  type JoinRequest,
  type NewOrganization,
} from '../api/membership';
import { queryKeys } from '../api/queryKeys';
import { membershipChanged } from '../store/onboardingSlice';
import type { Mutation } from './invalidatingMutation';
import { removeOrganizationQueries } from './me';
import { useApi, useRuntime, useServices } from './runtime';

/** Runs `changeMembership`, then loads the account, which selects the screens. */
function useMembershipMutation<Values>(
  changeMembership: (api: ApiClient, values: Values) => Promise<void>,
): Mutation<Values> {
  const { api, queryClient, store } = useRuntime();
  return useMutation({
    async mutationFn(values) {
      await changeMembership(api, values).catch(error => {
        // An earlier attempt succeeded, but its response was lost.
        if (!hasCode(error, 'alreadyMember')) {
          throw error;
        }
      });
      const me = await fetchMe(api);
      store.dispatch(membershipChanged());
      removeOrganizationQueries(queryClient);
      queryClient.setQueryData(queryKeys.me, me);
    },
  });
}

export function useLookUpInviteMutation(): Mutation<string, InviteLookup> {
  const api = useApi();
  return useMutation({ mutationFn: code => lookUpInvite(api, code) });
}

export function useJoinOrganizationMutation(): Mutation<
  Omit<JoinRequest, 'timeZone'>
> {
  const { locale } = useServices();
  return useMembershipMutation((api, values) =>
    joinOrganization(api, { ...values, timeZone: locale.getTimeZone() }),
  );
}

export function useCreateOrganizationMutation(): Mutation<
  Omit<NewOrganization, 'timeZone'>
> {
  const { locale } = useServices();
  return useMembershipMutation((api, values) =>
    createOrganization(api, { ...values, timeZone: locale.getTimeZone() }),
  );
}

export function useLeaveOrganizationMutation(): Mutation<void> {
  return useMembershipMutation(leaveOrganization);
}
