import type { ApiClient } from './client';
import type { RequestData } from './types';

export type ReportSubject = RequestData<'post', '/content-reports'>['body'];

export function reportContent(
  api: ApiClient,
  body: ReportSubject,
): Promise<void> {
  return api.post('/content-reports', { body });
}
