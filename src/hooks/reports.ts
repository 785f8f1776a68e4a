import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  createReport,
  fetchReports,
  shareReport,
  type Report,
  type ReportPage,
  type ReportRequest,
} from '../api/reports';
import { queryKeys } from '../api/queryKeys';
import type { Mutation } from './invalidatingMutation';
import { usePagedQuery, type PagedQuery } from './pagedQuery';
import { useApi, useServices } from './runtime';

export function useReportsQuery(): PagedQuery<ReportPage> {
  return usePagedQuery(queryKeys.reports, fetchReports);
}

export function useCreateReportMutation(): Mutation<ReportRequest, Report> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => createReport(api, request),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.reports }),
  });
}

/** Downloads a report's file and opens it in the share sheet. */
export function useShareReportMutation(): Mutation<Report> {
  const api = useApi();
  const { fileSharing } = useServices();
  return useMutation({
    mutationFn: report => shareReport(api, fileSharing, report),
  });
}
