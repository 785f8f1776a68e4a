import { useContext } from 'react';
import { MeContext } from './me';
import { useAppSelector } from './store';

/** The part of the app that the user is in. Each has its own screens. */
export type AppStage = 'signedOut' | 'password' | 'onboarding' | 'member';

export function useAppStage(): AppStage {
  const me = useContext(MeContext);
  const { isEmailVerified, isResettingPassword } = useAppSelector(
    state => state.onboarding,
  );
  if (!me) {
    return 'signedOut';
  }
  const isNewAccount = !me.hasPassword && !me.member;
  if (isEmailVerified && (isResettingPassword || isNewAccount)) {
    return 'password';
  }
  return me.member ? 'member' : 'onboarding';
}
