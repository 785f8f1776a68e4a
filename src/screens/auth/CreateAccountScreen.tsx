import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { IntroCard } from '../../components/IntroCard';
import { Screen } from '../../components/Screen';
import { useServerForm } from '../../hooks/useServerForm';
import { EmailField } from './components/fields';
import { emailSchema } from './schemas';
import { useSignInEmail } from './useSignInEmail';

const schema = z.object({ email: emailSchema });

export function CreateAccountScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { sendEmail } = useSignInEmail();
  const { control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: route.params,
    onSubmit: ({ email }) => sendEmail({ email, isReset: false }),
  });
  return (
    <Screen header={<Header title={t('createAccount.header')} />}>
      <IntroCard
        illustration={wavingHand}
        title={t('createAccount.title')}
        message={t('createAccount.message')}
      >
        <EmailField
          control={control}
          name="email"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <FormError control={control} />
        <Button
          label={t('createAccount.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Button
          label={t('createAccount.privacy')}
          variant="text"
          size="small"
          className="-my-2"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </IntroCard>
    </Screen>
  );
}
