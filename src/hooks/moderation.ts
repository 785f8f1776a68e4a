import {
  fetchContentReports,
  resolveContentReport,
  type ContentReportPage,
  type ReportResolution,
} from '../api/moderation';
import { useInvalidatingMutation, type Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';

export function useContentReportsQuery(): PagedQuery<ContentReportPage> {
  return usePagedQuery(['contentReports'], fetchContentReports);
}

export function useResolveContentReportMutation(): Mutation<ReportResolution> {
  return useInvalidatingMutation(resolveContentReport);
}
