import { z } from 'zod';
import { i18n } from '../../../i18n';
import { formatQuantity } from '../../../i18n/formatters';
import {
  DAILY_LIMITS,
  isDecimalMetric,
  KIND_METRICS,
  type ManualKind,
} from '../../../lib/challengeKinds';
import type { IsoDate } from '../../../lib/dates';
import { parseNumber } from '../../../lib/parseNumber';

/** The server's limit. */
const MAX_DECIMAL_PLACES = 3;

type EntrySchema = z.ZodType<
  { date: IsoDate; value: number },
  { date: IsoDate; value: string }
>;

/** Validates the Log entry form and turns its typed amount into a number. */
export function createEntrySchema(
  kind: ManualKind,
  loggableDates: IsoDate[],
): EntrySchema {
  const metric = KIND_METRICS[kind];
  const limit = DAILY_LIMITS[kind];
  const rangeMessage = i18n.t('logEntry:error.range', {
    limit: formatQuantity(limit, metric),
  });

  const amountSchema = z
    .string()
    .transform((text, context) => {
      const { value, error } = parseNumber(text, {
        allowsDecimals: isDecimalMetric(metric),
      });
      if (error === undefined) {
        return value;
      }
      const isRangeError = error === 'negative' || error === 'empty';
      context.addIssue(
        isRangeError ? rangeMessage : i18n.t(`units:numberError.${error}`),
      );
      return z.NEVER;
    })
    .refine(value => value <= limit, rangeMessage)
    .refine(
      value => value === Number(value.toFixed(MAX_DECIMAL_PLACES)),
      i18n.t('logEntry:error.decimals', { count: MAX_DECIMAL_PLACES }),
    );

  return z.object({
    date: z
      .string()
      .refine(
        date => loggableDates.includes(date),
        i18n.t('logEntry:error.date'),
      ),
    value: amountSchema,
  });
}
