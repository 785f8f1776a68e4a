import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../hooks/store';

/** Explains why sign-in is required, if there is a reason. */
export function SignInNotice(): ReactElement | null {
  const { t } = useTranslation('auth');
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const inviteCode = useAppSelector(state => state.onboarding.inviteCode);
  if (inviteCode !== null) {
    return <Notice icon={Ticket} message={t('signIn.invited')} />;
  }
  return hasExpired ? (
    <Notice tone="warning" message={t('signIn.expired')} />
  ) : null;
}
