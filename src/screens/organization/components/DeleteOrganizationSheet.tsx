import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SheetControlProps } from '../../../components/Sheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { showToast } from '../../../components/Toast';
import { useDeleteOrganizationMutation } from '../../../hooks/organizationAdmin';

export function DeleteOrganizationSheet({
  name,
  ...sheetProps
}: SheetControlProps & { name: string }): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useDeleteOrganizationMutation();
  const nameSchema = z
    .string()
    .refine(
      text => text.trim().toLowerCase() === name.toLowerCase(),
      t('settings.deleteMismatch', { name }),
    );
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage', { name })}
      label={t('settings.deleteField')}
      schema={nameSchema}
      inputProps={{ autoCorrect: false }}
      submitLabel={t('settings.deleteConfirm')}
      isDestructive
      onSubmit={async () => {
        await mutation.mutateAsync();
        showToast(t('settings.deleted'));
      }}
    />
  );
}
