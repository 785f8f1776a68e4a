import type { ApiClient } from './client';
import type { RequestData, ResponseData } from './types';

export type MyDays = ResponseData<'get', '/challenges/{id}/days'>;
export type Day = MyDays['items'][number];
export type DayEntry = Day['entries'][number];

export async function putEntry(
  api: ApiClient,
  body: RequestData<'put', '/entries'>['body'],
  signal: AbortSignal,
): Promise<void> {
  await api.put('/entries', { body, signal });
}

export function fetchMyDays(api: ApiClient, id: string): Promise<MyDays> {
  return api.get('/challenges/{id}/days', { path: { id } });
}
