import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type Member = Schema<'Member'>;
export type MemberPage = Schema<'MemberPage'>;
export type Role = Schema<'Role'>;
export type Block = Schema<'Block'>;
export type BlockPage = ResponseData<'get', '/blocks'>;
export type MemberUpdate = Pick<Member, 'id' | 'role' | 'teamId'>;

export interface MemberFilter {
  search?: string;
  teamId?: string;
  role?: Role;
}

export function fetchMembers(
  api: ApiClient,
  filter: MemberFilter,
  cursor?: string,
): Promise<MemberPage> {
  return api.get('/members', { query: { ...filter, cursor } });
}

export function updateMember(
  api: ApiClient,
  { id, ...body }: MemberUpdate,
): Promise<Member> {
  return api.patch('/members/{id}', { path: { id }, body });
}

export function removeMember(api: ApiClient, id: string): Promise<void> {
  return api.delete('/members/{id}', { path: { id } });
}

export function removeMemberByEmail(
  api: ApiClient,
  email: string,
): Promise<void> {
  return api.post('/members/removals', { body: { email } });
}

export function fetchBlocks(
  api: ApiClient,
  cursor?: string,
): Promise<BlockPage> {
  return api.get('/blocks', { query: { cursor } });
}

export function liftBlock(api: ApiClient, id: string): Promise<void> {
  return api.delete('/blocks/{id}', { path: { id } });
}

export function liftBlockByEmail(api: ApiClient, email: string): Promise<void> {
  return api.post('/blocks/lift', { body: { email } });
}
