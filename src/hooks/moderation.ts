import {
  fetchContentReports,
  resolveContentReport,
  type ContentReportPage,
  type ReportResolution,
} from '../api/moderation';
import { queryKeys } from '../api/queryKeys';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';

export function useContentReportsQuery(): PagedQuery<ContentReportPage> {
  return usePagedQuery(queryKeys.contentReports, fetchContentReports);
}

export function useResolveContentReportMutation(): Mutation<ReportResolution> {
  return useInvalidatingMutation(resolveContentReport);
}
