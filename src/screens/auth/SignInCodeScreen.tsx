import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import {
  useSendSignInEmailMutation,
  useVerifyEmailMutation,
  type SignInEmailRequest,
} from '../../hooks/auth';
import { EmailCodeForm } from './components/EmailCodeForm';

export function SignInCodeScreen({
  route,
}: StaticScreenProps<SignInEmailRequest>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const verifyEmail = useVerifyEmailMutation();
  const sendEmail = useSendSignInEmailMutation();
  return (
    <Screen header={<Header title={t('code.header')} />}>
      <EmailCodeForm
        message={t('code.signInMessage', { email })}
        onVerify={code => verifyEmail.mutateAsync({ email, code })}
        onResend={() => sendEmail.mutateAsync(route.params)}
      />
    </Screen>
  );
}
