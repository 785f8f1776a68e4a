import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/TextField';
import { PASSWORD_LENGTH } from '../schemas';

type FieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values, Values>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.email')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.password')}
      icon={Lock}
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('fields.newPassword')}
      hint={t('fields.newPasswordHint', PASSWORD_LENGTH)}
      icon={Lock}
      isPassword
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}
