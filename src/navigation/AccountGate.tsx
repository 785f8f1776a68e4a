import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccountSync } from '../hooks/accountSync';
import { MeContext, removeOrganizationQueries, useMeQuery } from '../hooks/me';
import { AccountLoadingScreen } from '../screens/system/AccountLoadingScreen';

/** Removes an organization's data and reminders from the phone when the membership ends. */
function useMembershipCleanup(hasNoMembership: boolean): void {
  const queryClient = useQueryClient();
  const { reminders } = useAccountSync();
  useEffect(() => {
    if (hasNoMembership) {
      removeOrganizationQueries(queryClient);
      reminders
        .clear()
        .catch(error => console.warn('Clearing the reminders failed', error));
    }
  }, [hasNoMembership, queryClient, reminders]);
}

/** Renders `children` once the signed-in account is known. */
export function AccountGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const meQuery = useMeQuery();
  useMembershipCleanup(meQuery.data?.member === null);
  if (!meQuery.data) {
    return <AccountLoadingScreen query={meQuery} />;
  }
  return <MeContext value={meQuery.data}>{children}</MeContext>;
}
