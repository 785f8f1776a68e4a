import { useMutation } from '@tanstack/react-query';
import { reportContent, type ReportSubject } from '../api/contentReports';
import type { Mutation } from './invalidatingMutation';
import { useApi } from './runtime';

export function useReportContentMutation(): Mutation<ReportSubject> {
  const api = useApi();
  return useMutation({ mutationFn: subject => reportContent(api, subject) });
}
