import type { ReactElement, ReactNode } from 'react';
import { MeContext, useMeQuery } from '../hooks/me';
import { AccountLoadingScreen } from '../screens/system/AccountLoadingScreen';

/** Renders `children` once the signed-in account is known. */
export function AccountGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const meQuery = useMeQuery();
  if (!meQuery.data) {
    return <AccountLoadingScreen query={meQuery} />;
  }
  return <MeContext value={meQuery.data}>{children}</MeContext>;
}
