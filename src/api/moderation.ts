import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type ContentReport = Schema<'ContentReport'>;
export type ContentReportPage = ResponseData<'get', '/content-reports'>;

export interface ReportResolution {
  id: string;
  action: Schema<'ModerationAction'>;
}

export function fetchContentReports(
  api: ApiClient,
  cursor?: string,
): Promise<ContentReportPage> {
  return api.get('/content-reports', { query: { cursor } });
}

export function resolveContentReport(
  api: ApiClient,
  { id, action }: ReportResolution,
): Promise<void> {
  return api.post('/content-reports/{id}/resolve', {
    path: { id },
    body: { action },
  });
}
