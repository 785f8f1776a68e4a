import {
  useMutation,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchInboxPage,
  markInboxRead,
  type InboxPage,
} from '../api/notifications';
import { queryKeys } from '../api/queryKeys';
import { useAccountSync } from './accountSync';
import { useDeviceQuery } from './deviceQuery';
import type { Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi, useServices } from './runtime';

const PUSH_PERMISSION_SETTING = 'pushPermission';

export function useInboxQuery(): PagedQuery<InboxPage> {
  return usePagedQuery(queryKeys.inbox, fetchInboxPage);
}

export function useMarkInboxReadMutation(): Mutation<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markInboxRead(api),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.home });
      // The open inbox keeps showing what was new; its next visit refetches.
      void queryClient.invalidateQueries({
        queryKey: queryKeys.inbox,
        refetchType: 'none',
      });
    },
  });
}

/** Whether the system lets the app show notifications. */
export function usePushPermissionQuery(): UseQueryResult<boolean> {
  const { pushService } = useServices();
  return useDeviceQuery(PUSH_PERMISSION_SETTING, () =>
    pushService.isPermitted(),
  );
}

/** Shows the permission dialog or, once the system stops offering it, the settings. */
export function useAllowPushMutation(): Mutation<void> {
  const { pushService } = useServices();
  const { reminders } = useAccountSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      if (!(await reminders.requestPermission())) {
        await pushService.openSettings();
      }
    },
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.device(PUSH_PERMISSION_SETTING),
      }),
  });
}
