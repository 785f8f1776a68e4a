import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { IntroCard } from '../../components/IntroCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useVerifyClaimCodeMutation } from '../../hooks/prizes';
import { useServerForm } from '../../hooks/useServerForm';
import { i18n } from '../../i18n';
import { VerifiedClaim } from './components/VerifiedClaim';

const claimSchema = z.object({
  code: z.string().trim().min(1, i18n.t('prizes:claim.codeRequired')),
});

export function PrizeClaimScreen(): ReactElement {
  const { t } = useTranslation('prizes');
  const mutation = useVerifyClaimCodeMutation();
  const { form, control, isSubmitting, submit } = useServerForm({
    schema: claimSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => mutation.mutateAsync(code),
  });

  const clearClaim = (): void => {
    mutation.reset();
    form.reset();
  };

  if (mutation.isSuccess) {
    return (
      <VerifiedClaim
        code={mutation.variables}
        claim={mutation.data}
        onClear={clearClaim}
      />
    );
  }
  return (
    <Screen
      header={<Header title={t('claim.title')} />}
      footer={
        <Button
          label={t('claim.verify')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <IntroCard
        illustration={wrappedGift}
        title={t('claim.introTitle')}
        message={t('claim.introMessage')}
      >
        <CodeField
          control={control}
          name="code"
          label={t('claim.code')}
          onSubmitEditing={submit}
        />
        <FormError control={control} />
      </IntroCard>
      <Notice tone="surface" icon={ShieldCheck} message={t('claim.privacy')} />
    </Screen>
  );
}
