import admissionTickets from '@iconify-icons/fluent-emoji-flat/admission-tickets';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/CodeField';
import { FormError } from '../../../components/FormError';
import { IntroCard } from '../../../components/IntroCard';
import { useLookUpInviteMutation } from '../../../hooks/membership';
import { useServerForm } from '../../../hooks/useServerForm';
import { i18n } from '../../../i18n';

const CODE_LENGTH = 8;

const schema = z.object({
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
    .length(CODE_LENGTH, i18n.t('onboarding:join.codeLength')),
});

export function InviteCodeForm({
  initialCode,
}: {
  initialCode: string;
}): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const lookUpInvite = useLookUpInviteMutation();
  const { control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { code: initialCode },
    async onSubmit({ code }) {
      const invite = await lookUpInvite.mutateAsync(code);
      navigation.navigate('JoinOrganization', { code, invite });
    },
  });
  return (
    <IntroCard
      illustration={admissionTickets}
      title={t('join.title')}
      message={t('join.message')}
    >
      <CodeField
        control={control}
        name="code"
        label={t('join.code')}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label={t('join.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </IntroCard>
  );
}
