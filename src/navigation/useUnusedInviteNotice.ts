import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useMembership } from '../hooks/me';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { inviteCodeChanged } from '../store/onboardingSlice';

/** Shows a toast when an account that is already a member opens an invite link. */
export function useUnusedInviteNotice(): void {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const { name } = useMembership().organization;
  const inviteCode = useAppSelector(state => state.onboarding.inviteCode);

  useEffect(() => {
    if (inviteCode !== null) {
      showToast(t('alreadyMember', { name }), 'info');
      dispatch(inviteCodeChanged(null));
    }
  }, [dispatch, inviteCode, name, t]);
}
