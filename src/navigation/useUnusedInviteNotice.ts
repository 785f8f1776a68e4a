import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useMembership } from '../hooks/me';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { inviteCodeChanged } from '../store/onboardingSlice';

/** Tells a member who opens an invite link why nothing happens. */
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
