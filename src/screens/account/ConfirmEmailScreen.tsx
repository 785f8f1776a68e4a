import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import {
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../hooks/account';
import { EmailCodeForm } from '../auth/components/EmailCodeForm';

export function ConfirmEmailScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'email' });
  const navigation = useNavigation();
  const { email } = route.params;
  const requestChange = useRequestEmailChangeMutation();
  const confirmChange = useConfirmEmailChangeMutation();

  async function verifyCode(code: string): Promise<void> {
    await confirmChange.mutateAsync(code);
    showToast(t('changed'));
    navigation.dispatch(StackActions.popTo('Account'));
  }

  return (
    <Screen header={<Header title={t('header')} />}>
      <EmailCodeForm
        message={t('codeMessage', { email })}
        onVerify={verifyCode}
        onResend={() => requestChange.mutateAsync(email)}
      />
    </Screen>
  );
}
