import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberFilter } from '../../../api/members';
import { ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/SearchField';
import { SelectChip } from '../../../components/Select';
import { useTeamOptions } from '../../../hooks/teams';
import { ROLES } from '../roles';

interface MemberFiltersProps {
  filter: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

export function MemberFilters({
  filter,
  onChange,
}: MemberFiltersProps): ReactElement {
  const { t } = useTranslation('organization');
  const teamOptions = useTeamOptions();
  return (
    <>
      <SearchField
        label={t('members.search')}
        variant="surface"
        value={filter.search ?? ''}
        onChangeText={search => onChange({ ...filter, search })}
      />
      <ChipRow>
        <SelectChip
          label={t('members.team')}
          options={[
            { value: undefined, label: t('members.allTeams') },
            ...teamOptions,
          ]}
          value={filter.teamId}
          onChange={teamId => onChange({ ...filter, teamId })}
        />
        <SelectChip
          label={t('members.role')}
          options={[
            { value: undefined, label: t('members.allRoles') },
            ...ROLES.map(role => ({ value: role, label: t(`roles.${role}`) })),
          ]}
          value={filter.role}
          onChange={role => onChange({ ...filter, role })}
        />
      </ChipRow>
    </>
  );
}
