import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type Invite = Schema<'Invite'>;
export type InvitePage = ResponseData<'get', '/invites'>;
export type NewInvite = Schema<'CreateInviteRequest'>;

export function fetchInvites(
  api: ApiClient,
  cursor?: string,
): Promise<InvitePage> {
  return api.get('/invites', { query: { cursor } });
}

export function createInvite(api: ApiClient, body: NewInvite): Promise<Invite> {
  return api.post('/invites', { body });
}

export function revokeInvite(api: ApiClient, id: string): Promise<void> {
  return api.delete('/invites/{id}', { path: { id } });
}
