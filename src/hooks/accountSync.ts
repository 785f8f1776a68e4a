import { createContext, useCallback, useContext } from 'react';
import type { AccountSync } from '../sync/AccountSync';

export const AccountSyncContext = createContext<AccountSync | null>(null);

export function useAccountSync(): AccountSync {
  const accountSync = useContext(AccountSyncContext);
  if (!accountSync) {
    throw new Error('useAccountSync requires a signed-in account');
  }
  return accountSync;
}

/** Returns a function that uploads pending entries and syncs every connection. It never rejects. */
export function useSyncActivity(): () => Promise<void> {
  const { activity, entryQueue } = useAccountSync();
  return useCallback(async () => {
    await Promise.allSettled([entryQueue.flush(), activity.sync('requested')]);
  }, [activity, entryQueue]);
}
