import type { ApiClient } from './client';
import type { Schema } from './types';

export type Organization = Schema<'Organization'>;
export type OrganizationChanges = Schema<'UpdateOrganizationRequest'>;
export type OrganizationOverview = Schema<'OrganizationOverview'>;

export function fetchOverview(api: ApiClient): Promise<OrganizationOverview> {
  return api.get('/organizations/current/overview');
}

export function updateOrganization(
  api: ApiClient,
  body: OrganizationChanges,
): Promise<Organization> {
  return api.patch('/organizations/current', { body });
}

export function deleteOrganization(api: ApiClient): Promise<void> {
  return api.delete('/organizations/current');
}

export async function fetchTimeZones(api: ApiClient): Promise<string[]> {
  return (await api.get('/time-zones')).items;
}
