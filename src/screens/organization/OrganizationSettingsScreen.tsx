import { zodResolver } from '@hookform/resolvers/zod';
import officeBuilding from '@iconify-icons/fluent-emoji-flat/office-building';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { applyServerErrors } from '../../api/errorMessages';
import type { Organization } from '../../api/organizationAdmin';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { IllustrationTile } from '../../components/Illustration';
import { FormError } from '../../components/FormError';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useMembership } from '../../hooks/me';
import { useUpdateOrganizationMutation } from '../../hooks/organizationAdmin';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../i18n/schemas';
import { DeleteOrganizationSheet } from './components/DeleteOrganizationSheet';
import { TimeZoneField } from './components/TimeZoneField';

const settingsSchema = z.object({
  name: createTextSchema({ min: 2, max: 60 }),
  timeZone: z.string(),
  headcount: createOptionalIntegerSchema({ min: 1, max: 1_000_000 }),
});

function toFormValues({
  name,
  timeZone,
  headcount,
}: Organization): z.input<typeof settingsSchema> {
  return { name, timeZone, headcount: String(headcount ?? '') };
}

export function OrganizationSettingsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const { organization } = useMembership();
  const mutation = useUpdateOrganizationMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    defaultValues: toFormValues(organization),
    resolver: zodResolver(settingsSchema),
  });
  const {
    control,
    formState: { errors, isDirty },
  } = form;
  const { field: timeZone } = useController({ control, name: 'timeZone' });

  const submitForm = form.handleSubmit(changes =>
    mutation.mutate(changes, {
      onSuccess: saved => {
        form.reset(toFormValues(saved));
        showToast(t('settings.saved'));
      },
      onError: error => applyServerErrors(error, form),
    }),
  );

  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('settings.save')}
            isDisabled={!isDirty}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <View className="items-center py-1">
          <IllustrationTile source={officeBuilding} size={88} />
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('settings.name')}
          autoCapitalize="words"
        />
        <TimeZoneField
          value={timeZone.value}
          onChange={timeZone.onChange}
          error={errors.timeZone?.message}
        />
        <FormTextField
          control={control}
          name="headcount"
          label={t('settings.headcount')}
          hint={t('settings.headcountHint')}
          inputMode="numeric"
        />
      </Card>
      <RowGroup>
        <Row
          icon={Trash}
          title={t('settings.delete')}
          subtitle={t('settings.deleteHint')}
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      <DeleteOrganizationSheet
        name={organization.name}
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
