import lockedWithKey from '@iconify-icons/fluent-emoji-flat/locked-with-key';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { IntroCard } from '../../../components/IntroCard';
import { showToast } from '../../../components/Toast';
import { useSetPasswordMutation } from '../../../hooks/account';
import { useServerForm } from '../../../hooks/useServerForm';
import {
  CurrentPasswordField,
  NewPasswordField,
} from '../../auth/components/fields';
import { currentPasswordSchema, newPasswordSchema } from '../../auth/schemas';
import { SendResetCodeButton } from './SendResetCodeButton';

const schema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export function ChangePasswordForm(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const setPassword = useSetPasswordMutation();
  const { form, control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(values) {
      await setPassword.mutateAsync(values);
      showToast(t('auth:setPassword.saved'));
      navigation.goBack();
    },
  });
  return (
    <IntroCard
      illustration={lockedWithKey}
      title={t('auth:setPassword.resetTitle')}
      message={t('auth:setPassword.resetMessage')}
    >
      <CurrentPasswordField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label={t('auth:setPassword.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <SendResetCodeButton
        label={t('password.forgot')}
        variant="text"
        size="small"
        className="-my-2"
      />
    </IntroCard>
  );
}
