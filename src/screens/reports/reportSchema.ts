import { z } from 'zod';
import { i18n } from '../../i18n';
import { addIssue, findDateRangeError } from '../../i18n/schemas';

export const REPORT_METRICS = [
  'participationRate',
  'activeMembers',
  'totals',
  'topMembers',
] as const;
export const REPORT_GROUPINGS = ['team', 'challenge', 'week'] as const;
export const REPORT_FORMATS = ['pdf', 'csv'] as const;

export const reportSchema = z
  .object({
    metrics: z
      .array(z.enum(REPORT_METRICS))
      .min(1, i18n.t('reports:metrics.required')),
    from: z.string(),
    to: z.string(),
    groupBy: z.enum(REPORT_GROUPINGS),
    format: z.enum(REPORT_FORMATS),
  })
  .superRefine(({ from, to }, context) =>
    addIssue(context, ['to'], findDateRangeError(from, to)),
  );

export type ReportFormValues = z.infer<typeof reportSchema>;
