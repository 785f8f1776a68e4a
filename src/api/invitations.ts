import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type InvitationPreview = Schema<'InvitationPreview'>;
export type InvitationBatch = Schema<'InvitationBatch'>;
export type InvitationBatchPage = ResponseData<'get', '/invitations'>;

/** A list can have 10,000 rows, to upload over a mobile connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

export function previewInvitations(
  api: ApiClient,
  text: string,
): Promise<InvitationPreview> {
  return api.post('/invitations/preview', {
    body: { text },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function sendInvitations(
  api: ApiClient,
  text: string,
): Promise<InvitationBatch> {
  return api.post('/invitations', {
    body: { text },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function fetchInvitationBatches(
  api: ApiClient,
  cursor?: string,
): Promise<InvitationBatchPage> {
  return api.get('/invitations', { query: { cursor } });
}

export function revokeInvitationBatch(
  api: ApiClient,
  id: string,
): Promise<void> {
  return api.delete('/invitations/{id}', { path: { id } });
}
