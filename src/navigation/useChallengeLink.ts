import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStage } from '../hooks/appStage';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { linkedChallengeChanged } from '../store/onboardingSlice';

/** Opens the challenge of a link as soon as the member's screens exist. */
export function useChallengeLink(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): void {
  const dispatch = useAppDispatch();
  const stage = useAppStage();
  const challengeId = useAppSelector(
    state => state.onboarding.linkedChallengeId,
  );

  useEffect(() => {
    if (challengeId === null || stage !== 'member') {
      return;
    }
    const openChallenge = (): void => {
      navigationRef.navigate('ChallengeDetail', { challengeId });
      dispatch(linkedChallengeChanged(null));
    };
    if (navigationRef.isReady()) {
      openChallenge();
      return;
    }
    return navigationRef.addListener('ready', openChallenge);
  }, [challengeId, dispatch, navigationRef, stage]);
}
