import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type Me = ResponseData<'get', '/me'>;
export type ProfileChanges = RequestData<'patch', '/me'>['body'];

export function fetchMe(api: ApiClient): Promise<Me> {
  return api.get('/me');
}

export function updateMe(
  api: ApiClient,
  body: ProfileChanges,
  signal?: AbortSignal,
): Promise<Me> {
  return api.patch('/me', { body, signal });
}
