import postbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { IntroCard } from '../../components/IntroCard';
import { Screen } from '../../components/Screen';
import { useRequestEmailChangeMutation } from '../../hooks/account';
import { useMe } from '../../hooks/me';
import { useServerForm } from '../../hooks/useServerForm';
import { EmailField } from '../auth/components/fields';
import { emailSchema } from '../auth/schemas';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'email' });
  const navigation = useNavigation();
  const currentEmail = useMe().email;
  const requestChange = useRequestEmailChangeMutation();
  const { control, isSubmitting, submit } = useServerForm({
    schema: z.object({
      email: emailSchema.refine(
        email => email.toLowerCase() !== currentEmail,
        t('unchanged'),
      ),
    }),
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestChange.mutateAsync(email);
      navigation.navigate('ConfirmEmail', { email });
    },
  });
  return (
    <Screen header={<Header title={t('header')} />}>
      <IntroCard
        illustration={postbox}
        title={t('title')}
        message={t('message', { email: currentEmail })}
      >
        <EmailField
          control={control}
          name="email"
          label={t('field')}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <FormError control={control} />
        <Button label={t('submit')} isLoading={isSubmitting} onPress={submit} />
      </IntroCard>
    </Screen>
  );
}
