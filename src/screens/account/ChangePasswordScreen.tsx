import lockedWithKey from '@iconify-icons/fluent-emoji-flat/locked-with-key';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { IntroCard } from '../../components/IntroCard';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/me';
import { ChangePasswordForm } from './components/ChangePasswordForm';
import { SendResetCodeButton } from './components/SendResetCodeButton';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const { email, hasPassword } = useMe();
  return (
    <Screen header={<Header title={t(hasPassword ? 'change' : 'set')} />}>
      {hasPassword ? (
        <ChangePasswordForm />
      ) : (
        <IntroCard
          illustration={lockedWithKey}
          title={t('verifyTitle')}
          message={t('verifyMessage', { email })}
        >
          <SendResetCodeButton label={t('verify')} />
        </IntroCard>
      )}
    </Screen>
  );
}
