import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccountSync } from '../hooks/accountSync';
import { MeContext, removeOrganizationQueries, useMeQuery } from '../hooks/me';
import { useServices } from '../hooks/runtime';
import { AccountLoadingScreen } from '../screens/system/AccountLoadingScreen';

/** Removes the organization's data, the shared files, the reminders and the Strava grant when the membership ends. */
function useMembershipCleanup(hasNoMembership: boolean): void {
  const queryClient = useQueryClient();
  const { fileSharing } = useServices();
  const { activity, reminders } = useAccountSync();
  useEffect(() => {
    if (hasNoMembership) {
      removeOrganizationQueries(queryClient);
      fileSharing
        .deleteSharedFiles()
        .catch(error =>
          console.warn('Deleting the shared files failed', error),
        );
      reminders
        .clear()
        .catch(error => console.warn('Clearing the reminders failed', error));
      activity
        .discardStravaGrant()
        .catch(error =>
          console.warn('Revoking the Strava grant failed', error),
        );
    }
  }, [activity, fileSharing, hasNoMembership, queryClient, reminders]);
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
