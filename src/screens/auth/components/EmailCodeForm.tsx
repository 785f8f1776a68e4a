import envelope from '@iconify-icons/fluent-emoji-flat/e-mail';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { applyServerErrors } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { IntroCard } from '../../../components/IntroCard';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useServerForm } from '../../../hooks/useServerForm';
import { i18n } from '../../../i18n';

const CODE_LENGTH = 6;

const schema = z.object({
  code: z.string().length(CODE_LENGTH, i18n.t('auth:code.invalid')),
});

interface EmailCodeFormProps {
  message: string;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** A form for an e-mailed code. It submits once the code has `CODE_LENGTH` digits. */
export function EmailCodeForm({
  message,
  onVerify,
  onResend,
}: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { form, control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onVerify(code),
  });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      form.reset();
      showToast(t('code.resent'));
    },
    onError: error => applyServerErrors(error, form),
  });

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    const hasChanged = code !== form.getValues('code');
    form.clearErrors();
    form.setValue('code', code);
    if (hasChanged && code.length === CODE_LENGTH) {
      submit();
    }
  }

  return (
    <IntroCard
      illustration={envelope}
      title={t('code.title')}
      message={message}
    >
      <TextField
        value={form.watch('code')}
        error={form.formState.errors.code?.message}
        label={t('code.label')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label={t('code.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('code.resend')}
        variant="text"
        size="small"
        className="-my-2"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
    </IntroCard>
  );
}
