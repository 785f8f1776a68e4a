import { isRefusal } from '../api/ApiError';
import { updateMe, type Me } from '../api/me';
import { queryKeys } from '../api/queryKeys';
import type { AccountScope } from './AccountScope';

/**
 * Sets the member's time zone to the phone's, if they differ. It precedes each
 * upload: after a flight east, today is a future date in the previous zone.
 */
export async function updateTimeZone(scope: AccountScope): Promise<void> {
  const { api, queryClient, services, signal } = scope;
  const member = queryClient.getQueryData<Me>(queryKeys.me)?.member;
  const timeZone = services.locale.getTimeZone();
  if (!member || member.timeZone === timeZone) {
    return;
  }
  try {
    queryClient.setQueryData(
      queryKeys.me,
      await updateMe(api, { timeZone }, signal),
    );
  } catch (error) {
    // A zone that the server does not know must not block uploads.
    if (!isRefusal(error)) {
      throw error;
    }
  }
}
