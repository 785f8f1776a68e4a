import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccountSync } from '../hooks/accountSync';
import { useServices } from '../hooks/runtime';
import { useStravaRedirect } from './useStravaRedirect';

/** Keeps a member's phone in sync, and opens the challenge of a tapped reminder. */
export function useMemberSync(): void {
  const accountSync = useAccountSync();
  const { pushService } = useServices();
  const navigation = useNavigation();
  useStravaRedirect();

  useEffect(() => accountSync.start(), [accountSync]);

  useEffect(
    () =>
      pushService.onMessage(({ challengeId }) =>
        navigation.navigate('ChallengeDetail', { challengeId }),
      ),
    [navigation, pushService],
  );
}
