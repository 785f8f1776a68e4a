import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccountSyncContext } from '../hooks/accountSync';
import { useRuntime } from '../hooks/runtime';
import type { AccountSync } from '../sync/AccountSync';

/** Renders `children` once the account's stored cache and queue are loaded. */
export function StoredDataGate({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { account } = useRuntime().sync;
  const [restoredAccount, setRestoredAccount] = useState<AccountSync | null>(
    null,
  );

  useEffect(() => {
    void account?.restoration.then(() => setRestoredAccount(account));
  }, [account]);

  return (
    restoredAccount && (
      <AccountSyncContext value={restoredAccount}>
        {children}
      </AccountSyncContext>
    )
  );
}
