import type { ApiClient } from './client';
import type { Schema } from './types';

export type Team = Schema<'Team'>;

export interface TeamRenaming {
  id: string;
  name: string;
}

export interface TeamDeletion {
  id: string;
  /** The team that receives the members. Required unless the team is empty. */
  moveToTeamId?: string;
}

export async function fetchTeams(api: ApiClient): Promise<Team[]> {
  return (await api.get('/teams')).items;
}

export function createTeam(api: ApiClient, name: string): Promise<Team> {
  return api.post('/teams', { body: { name } });
}

export function renameTeam(
  api: ApiClient,
  { id, name }: TeamRenaming,
): Promise<Team> {
  return api.patch('/teams/{id}', { path: { id }, body: { name } });
}

export function deleteTeam(
  api: ApiClient,
  { id, moveToTeamId }: TeamDeletion,
): Promise<void> {
  return api.delete('/teams/{id}', { path: { id }, query: { moveToTeamId } });
}
