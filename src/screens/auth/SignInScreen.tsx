import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { applyServerErrors } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSignInMutation } from '../../hooks/auth';
import { useServerForm } from '../../hooks/useServerForm';
import { CurrentPasswordField, EmailField } from './components/fields';
import { SignInHero } from './components/SignInHero';
import { SignInNotice } from './components/SignInNotice';
import { currentPasswordSchema, emailSchema } from './schemas';
import { useSignInEmail } from './useSignInEmail';

const schema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const signIn = useSignInMutation();
  const { sendEmail, pendingRequest } = useSignInEmail();
  const { form, control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  async function requestEmail(isReset: boolean): Promise<void> {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = form.getValues('email').trim();
      await sendEmail({ email, isReset }).catch(error =>
        applyServerErrors(error, form),
      );
    }
  }

  return (
    <Screen>
      <View className="grow justify-center gap-2">
        <SignInHero />
        <Card>
          <SignInNotice />
          <EmailField
            control={control}
            name="email"
            isLabelHidden
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <CurrentPasswordField
            control={control}
            name="password"
            isLabelHidden
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <FormError control={control} />
          <Button
            label={t('signIn.submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
          <Button
            label={t('signIn.sendLink')}
            variant="secondary"
            isLoading={pendingRequest?.isReset === false}
            onPress={() => requestEmail(false)}
          />
          <Button
            label={t('signIn.forgotPassword')}
            variant="text"
            size="small"
            className="-my-2"
            isLoading={pendingRequest?.isReset}
            onPress={() => requestEmail(true)}
          />
        </Card>
        <View className="flex-row flex-wrap items-center justify-center">
          <Text variant="caption" color="text">
            {t('signIn.newHere')}
          </Text>
          <Button
            label={t('signIn.createAccount')}
            variant="text"
            size="small"
            onPress={() =>
              navigation.navigate('CreateAccount', {
                email: form.getValues('email'),
              })
            }
          />
        </View>
      </View>
    </Screen>
  );
}
