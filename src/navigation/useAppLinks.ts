import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessages';
import { showToast } from '../components/Toast';
import { useVerifyEmailMutation } from '../hooks/auth';
import { useIncomingUrl } from '../hooks/links';
import { useRuntime } from '../hooks/runtime';
import { parseAppLink } from '../lib/appLinks';
import {
  inviteCodeChanged,
  linkedChallengeChanged,
} from '../store/onboardingSlice';

/**
 * Handles the app's links. They go through the store, not the navigator,
 * because a link has to outlast sign-in, which replaces every screen.
 */
export function useAppLinks(): void {
  const { t } = useTranslation('auth');
  const { store } = useRuntime();
  const verifyEmail = useVerifyEmailMutation();

  function signInWithToken(token: string): void {
    const { session, onboarding } = store.getState();
    if (session.accountId !== null && !onboarding.isResettingPassword) {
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
    switch (link?.kind) {
      case 'challenge':
        store.dispatch(linkedChallengeChanged(link.value));
        break;
      case 'invite':
        store.dispatch(inviteCodeChanged(link.value));
        break;
      case 'sign-in':
        signInWithToken(link.value);
        break;
    }
  });
}
