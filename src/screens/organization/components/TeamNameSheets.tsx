import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Team } from '../../../api/teams';
import type { SheetControlProps } from '../../../components/Sheet';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { showToast } from '../../../components/Toast';
import {
  useCreateTeamMutation,
  useRenameTeamMutation,
} from '../../../hooks/teams';
import { i18n } from '../../../i18n';
import { createTextSchema } from '../../../i18n/schemas';

const teamNameSchema = z
  .string()
  .trim()
  .min(1, i18n.t('organization:teams.nameRequired'))
  .pipe(createTextSchema({ min: 1, max: 40 }));

export function AddTeamSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useCreateTeamMutation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('teams.new')}
      label={t('teams.name')}
      schema={teamNameSchema}
      inputProps={{ autoCapitalize: 'words' }}
      submitLabel={t('teams.save')}
      onSubmit={async name => {
        await mutation.mutateAsync(name);
        showToast(t('teams.added', { name }));
      }}
    />
  );
}

export function RenameTeamSheet({
  team,
  ...sheetProps
}: SheetControlProps & { team: Team }): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useRenameTeamMutation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('teams.rename')}
      label={t('teams.name')}
      initialText={team.name}
      schema={teamNameSchema}
      inputProps={{ autoCapitalize: 'words' }}
      submitLabel={t('teams.save')}
      onSubmit={async name => {
        await mutation.mutateAsync({ id: team.id, name });
        showToast(t('teams.renamed'));
      }}
    />
  );
}
