import type { ApiClient } from './client';
import type { RequestData, ResponseData, Schema } from './types';

export type FeedPage = ResponseData<'get', '/challenges/{id}/feed'>;
export type FeedItem = Schema<'FeedItem'>;
export type CheerSummary = Schema<'CheerSummary'>;
export type Reaction = Schema<'Reaction'>;
export type NewAnnouncement = RequestData<
  'post',
  '/challenges/{id}/announcements'
>['body'];

export function fetchFeedPage(
  api: ApiClient,
  id: string,
  cursor?: string,
): Promise<FeedPage> {
  return api.get('/challenges/{id}/feed', { path: { id }, query: { cursor } });
}

export function createAnnouncement(
  api: ApiClient,
  id: string,
  body: NewAnnouncement,
): Promise<FeedItem> {
  return api.post('/challenges/{id}/announcements', { path: { id }, body });
}

export function deleteAnnouncement(api: ApiClient, id: string): Promise<void> {
  return api.delete('/announcements/{id}', { path: { id } });
}

export function cheerFeedItem(
  api: ApiClient,
  path: { id: string; itemId: string },
  reaction: Reaction,
): Promise<CheerSummary> {
  return api.post('/challenges/{id}/feed/{itemId}/cheers', {
    path,
    body: { reaction },
  });
}

export function cheerTeammate(
  api: ApiClient,
  id: string,
  reaction: Reaction,
): Promise<void> {
  return api.post('/members/{id}/cheers', { path: { id }, body: { reaction } });
}
