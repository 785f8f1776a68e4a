import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type InviteLookup = ResponseData<'post', '/invites/lookup'>;
export type JoinRequest = RequestData<'post', '/organizations/join'>['body'];
export type NewOrganization = RequestData<'post', '/organizations'>['body'];

export function lookUpInvite(
  api: ApiClient,
  code: string,
): Promise<InviteLookup> {
  return api.post('/invites/lookup', { body: { code } });
}

export async function joinOrganization(
  api: ApiClient,
  body: JoinRequest,
): Promise<void> {
  await api.post('/organizations/join', { body });
}

export async function createOrganization(
  api: ApiClient,
  body: NewOrganization,
): Promise<void> {
  await api.post('/organizations', { body });
}

export function leaveOrganization(api: ApiClient): Promise<void> {
  return api.post('/organizations/leave');
}
