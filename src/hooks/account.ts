import { useMutation } from '@tanstack/react-query';
import {
  confirmEmailChange,
  deleteAccount,
  fetchAccountExport,
  requestEmailChange,
  setPassword,
  type PasswordChange,
} from '../api/account';
import { queryKeys } from '../api/queryKeys';
import { getToday } from '../lib/dates';
import type { Mutation } from './invalidatingMutation';
import { useApi, useRuntime } from './runtime';

export function useSetPasswordMutation(): Mutation<PasswordChange> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: change => setPassword(api, change),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useRequestEmailChangeMutation(): Mutation<string> {
  const api = useApi();
  return useMutation({ mutationFn: email => requestEmailChange(api, email) });
}

export function useConfirmEmailChangeMutation(): Mutation<string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: code => confirmEmailChange(api, code),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useExportAccountMutation(): Mutation<void> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn() {
      const data = await fetchAccountExport(api);
      await services.fileSharing.shareTextFile({
        text: JSON.stringify(data, null, 2),
        fileName: `tallywell-data-${getToday()}.json`,
        mimeType: 'application/json',
      });
    },
  });
}

/** `onSuccess` runs even though signing out unmounts the caller. */
export function useDeleteAccountMutation(
  onSuccess: () => void,
): Mutation<void> {
  const { api, session, sync } = useRuntime();
  return useMutation({
    async mutationFn() {
      const { account } = sync;
      await deleteAccount(
        api,
        await account?.activity.readStravaRefreshToken(),
      );
      // A concurrent request can have ended the session as expired, which keeps its data.
      await account?.erase();
      await session.signOut();
    },
    onSuccess,
  });
}
