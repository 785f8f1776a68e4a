import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../api/teams';
import { MutationConfirmSheet } from '../../../components/MutationConfirmSheet';
import { SelectField } from '../../../components/Select';
import type { SheetControlProps } from '../../../components/Sheet';
import { useDeleteTeamMutation, useTeamOptions } from '../../../hooks/teams';

export function DeleteTeamSheet({
  team,
  ...sheetProps
}: SheetControlProps & { team: Team }): ReactElement {
  const { t } = useTranslation('organization');
  const mutation = useDeleteTeamMutation();
  const otherTeams = useTeamOptions().filter(({ value }) => value !== team.id);
  const [moveToTeamId, setMoveToTeamId] = useState<string>();
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('teams.deleteTitle', { name: team.name })}
      message={t('teams.deleteMessage')}
      confirmLabel={t('teams.delete')}
      isDestructive
      mutation={mutation}
      variables={{ id: team.id, moveToTeamId }}
      successMessage={t('teams.deleted', { name: team.name })}
    >
      {/* The server refuses the deletion if the team has members, including one who just joined. */}
      {(team.memberCount > 0 || mutation.isError) && (
        <SelectField
          label={t('teams.moveTo')}
          placeholder={t('teams.moveToPlaceholder')}
          options={otherTeams}
          value={moveToTeamId}
          onChange={setMoveToTeamId}
        />
      )}
    </MutationConfirmSheet>
  );
}
