import type { FileSharing } from '../services/FileSharing';
import type { ApiClient } from './client';
import type { ResponseData, Schema } from './types';

export type Report = Schema<'Report'>;
export type ReportPage = ResponseData<'get', '/reports'>;
export type ReportRequest = Schema<'CreateReportRequest'>;

/** The server renders the file before it responds. */
const CREATION_TIMEOUT_MS = 60_000;

const MIME_TYPES: Record<Report['format'], string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
};

export function fetchReports(
  api: ApiClient,
  cursor?: string,
): Promise<ReportPage> {
  return api.get('/reports', { query: { cursor } });
}

export function createReport(
  api: ApiClient,
  body: ReportRequest,
): Promise<Report> {
  return api.post('/reports', { body, timeout: CREATION_TIMEOUT_MS });
}

export async function shareReport(
  api: ApiClient,
  fileSharing: FileSharing,
  report: Report,
): Promise<void> {
  await fileSharing.shareRemoteFile({
    // Unlike `report.fileUrl`, this sends the access token only to the server that issued it.
    url: `${api.baseUrl}/reports/${report.id}/file`,
    accessToken: await api.getAccessToken(),
    fileName: report.fileName,
    mimeType: MIME_TYPES[report.format],
  });
}
