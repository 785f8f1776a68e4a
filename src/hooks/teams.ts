import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createTeam,
  deleteTeam,
  fetchTeams,
  renameTeam,
  type Team,
  type TeamDeletion,
  type TeamRenaming,
} from '../api/teams';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export function useTeamsQuery(): UseQueryResult<Team[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.teams,
    queryFn: () => fetchTeams(api),
  });
}

/** The teams as options of a select. Empty until they have loaded. */
export function useTeamOptions(): { value: string; label: string }[] {
  const { data: teams = [] } = useTeamsQuery();
  return teams.map(({ id, name }) => ({ value: id, label: name }));
}

export function useCreateTeamMutation(): Mutation<string, Team> {
  return useInvalidatingMutation(createTeam);
}

export function useRenameTeamMutation(): Mutation<TeamRenaming, Team> {
  return useInvalidatingMutation(renameTeam);
}

export function useDeleteTeamMutation(): Mutation<TeamDeletion> {
  return useInvalidatingMutation(deleteTeam);
}
