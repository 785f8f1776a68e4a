import officeBuilding from '@iconify-icons/fluent-emoji-flat/office-building';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { IntroCard } from '../../../components/IntroCard';
import { FormTextField } from '../../../components/TextField';
import { useCreateOrganizationMutation } from '../../../hooks/membership';
import { useServerForm } from '../../../hooks/useServerForm';
import { createTextSchema } from '../../../i18n/schemas';

const schema = z.object({ name: createTextSchema({ min: 2, max: 60 }) });

export function CreateOrganizationForm(): ReactElement {
  const { t } = useTranslation('onboarding');
  const createOrganization = useCreateOrganizationMutation();
  const { control, isSubmitting, submit } = useServerForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: createOrganization.mutateAsync,
  });
  return (
    <IntroCard
      illustration={officeBuilding}
      title={t('create.title')}
      message={t('create.message')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('create.name')}
        icon={Building}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label={t('create.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </IntroCard>
  );
}
