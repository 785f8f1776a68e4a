import lockedWithKey from '@iconify-icons/fluent-emoji-flat/locked-with-key';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { IntroCard } from '../../components/IntroCard';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useSetPasswordMutation } from '../../hooks/account';
import { useMe } from '../../hooks/me';
import { useAppDispatch } from '../../hooks/store';
import { useServerForm } from '../../hooks/useServerForm';
import { passwordStepFinished } from '../../store/onboardingSlice';
import { NewPasswordField } from './components/fields';
import { newPasswordSchema } from './schemas';

const schema = z.object({ password: newPasswordSchema });

/** Follows a verified e-mail address, for a new account or a password reset. */
export function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const variant = useMe().hasPassword ? 'reset' : 'new';
  const setPassword = useSetPasswordMutation();
  const { control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await setPassword.mutateAsync(values);
      showToast(t('setPassword.saved'));
      dispatch(passwordStepFinished());
    },
  });
  return (
    <Screen header={<View className="h-16" />}>
      <IntroCard
        illustration={lockedWithKey}
        title={t(`setPassword.${variant}Title`)}
        message={t(`setPassword.${variant}Message`)}
      >
        <NewPasswordField
          control={control}
          name="password"
          autoFocus
          onSubmitEditing={submit}
        />
        <FormError control={control} />
        <Button
          label={t('setPassword.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Button
          label={t('setPassword.skip')}
          variant="neutral"
          onPress={() => dispatch(passwordStepFinished())}
        />
      </IntroCard>
    </Screen>
  );
}
