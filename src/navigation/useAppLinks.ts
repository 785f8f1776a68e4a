import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessages';
import { showToast } from '../components/Toast';
import { useVerifyEmailMutation } from '../hooks/auth';
import { useIncomingUrl } from '../hooks/links';
import { useRuntime } from '../hooks/runtime';
import { parseAppLink } from '../lib/appLinks';
import { inviteCodeChanged } from '../store/onboardingSlice';

/**
 * Handles sign-in and invite links. They are not routes: an invite has to
 * outlast sign-in, which replaces every screen.
 */
export function useAppLinks(): void {
  const { t } = useTranslation('auth');
  const { store } = useRuntime();
  const verifyEmail = useVerifyEmailMutation();

  function signInWithToken(token: string): void {
    const { session, onboarding } = store.getState();
    if (session.status === 'signedIn' && !onboarding.isResettingPassword) {
      showToast(t('link.alreadySignedIn'), 'info');
      return;
    }
    verifyEmail.mutate(
      { token },
      { onError: error => showToast(getErrorMessage(error), 'error') },
    );
  }

  useIncomingUrl(url => {
    const link = parseAppLink(url);
    if (link?.kind === 'invite') {
      store.dispatch(inviteCodeChanged(link.code));
    } else if (link?.kind === 'signIn') {
      signInWithToken(link.token);
    }
  });
}
