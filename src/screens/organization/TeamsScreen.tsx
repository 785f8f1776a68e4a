import triangularFlag from '@iconify-icons/fluent-emoji-flat/triangular-flag';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../api/teams';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useSheetTarget } from '../../components/useSheetTarget';
import { useTeamsQuery } from '../../hooks/teams';
import { toCountOptions } from '../../i18n/countOptions';
import { DeleteTeamSheet } from './components/DeleteTeamSheet';
import { AddTeamSheet, RenameTeamSheet } from './components/TeamNameSheets';
import { TeamTile } from './components/TeamTile';

const MAX_TEAMS_WITHOUT_SEARCH = 12;

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation(['organization', 'components']);
  const navigation = useNavigation();
  const query = useTeamsQuery();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const menu = useSheetTarget<Team>();
  const renaming = useSheetTarget<Team>();
  const deletion = useSheetTarget<Team>();
  const teams = query.data ?? [];
  const searchTerm = searchText.trim().toLowerCase();

  const getActions = (team: Team): SheetAction[] => [
    {
      label: t('teams.showMembers'),
      icon: Users,
      onPress: () => navigation.navigate('Members', { teamId: team.id }),
    },
    {
      label: t('teams.rename'),
      icon: Pencil,
      onPress: () => renaming.open(team),
    },
    // Every member belongs to a team, so the only team cannot be deleted.
    ...(teams.length > 1
      ? [
          {
            label: t('teams.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deletion.open(team),
          },
        ]
      : []),
  ];

  return (
    <ScreenFrame
      header={<Header title={t('teams.title')} />}
      footer={
        <Button
          label={t('teams.add')}
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <List
        query={query}
        items={teams.filter(team =>
          team.name.toLowerCase().includes(searchTerm),
        )}
        getKey={team => team.id}
        isGrouped
        header={
          query.data && (
            <SummaryCard
              illustration={triangularFlag}
              title={t('teamCount', toCountOptions(teams.length))}
              message={t('teams.intro')}
            >
              {(teams.length > MAX_TEAMS_WITHOUT_SEARCH ||
                searchText !== '') && (
                <SearchField
                  label={t('components:search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </SummaryCard>
          )
        }
        empty={
          <Text className="py-6 text-center">{t('components:noMatches')}</Text>
        }
        renderItem={team => (
          <Row
            title={team.name}
            subtitle={t('memberCount', toCountOptions(team.memberCount))}
            leading={<TeamTile name={team.name} />}
            trailing={<Icon icon={Ellipsis} color="textMuted" />}
            onPress={() => menu.open(team)}
          />
        )}
      />
      <AddTeamSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      {menu.render((team, sheet) => (
        <ActionSheet
          {...sheet}
          title={team.name}
          subtitle={t('memberCount', toCountOptions(team.memberCount))}
          leading={<TeamTile name={team.name} />}
          actions={getActions(team)}
        />
      ))}
      {renaming.render((team, sheet) => (
        <RenameTeamSheet {...sheet} team={team} />
      ))}
      {deletion.render((team, sheet) => (
        <DeleteTeamSheet {...sheet} team={team} />
      ))}
    </ScreenFrame>
  );
}
