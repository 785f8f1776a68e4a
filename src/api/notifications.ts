import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type Reminder = Schema<'Reminder'>;
export type Notification = Schema<'Notification'>;
export type InboxPage = ResponseData<'get', '/notifications'>;

export async function fetchReminders(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Reminder[]> {
  return (await api.get('/reminders', { signal })).items;
}

export function fetchInboxPage(
  api: ApiClient,
  cursor?: string,
): Promise<InboxPage> {
  return api.get('/notifications', { query: { cursor } });
}

export function markInboxRead(api: ApiClient): Promise<void> {
  return api.post('/notifications/read');
}
