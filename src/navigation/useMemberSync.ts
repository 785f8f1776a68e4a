import { useEffect } from 'react';
import { useAccountSync } from '../hooks/accountSync';
import { useServices } from '../hooks/runtime';
import { useAppDispatch } from '../hooks/store';
import { linkedChallengeChanged } from '../store/onboardingSlice';
import { useStravaRedirect } from './useStravaRedirect';

/** Keeps a member's phone in sync, and opens the challenge of a tapped reminder. */
export function useMemberSync(): void {
  const accountSync = useAccountSync();
  const { pushService } = useServices();
  const dispatch = useAppDispatch();
  useStravaRedirect();

  useEffect(() => accountSync.start(), [accountSync]);

  useEffect(
    () =>
      pushService.onMessage(({ challengeId }) =>
        dispatch(linkedChallengeChanged(challengeId)),
      ),
    [dispatch, pushService],
  );
}
