import { z } from 'zod';
import { countDates, type IsoDate } from '../lib/dates';
import { formatNumber } from '../lib/format';
import { parseNumber } from '../lib/parseNumber';
import { countCharacters } from '../lib/textLength';
import { i18n } from './index';

/** The server's limit for challenges, analytics and reports. */
const MAX_DAY_COUNT = 366;

interface Bounds {
  min: number;
  max: number;
}

/** Returns the message for `text` outside the length bounds, or undefined if it is within them. */
export function findLengthError(
  text: string,
  { min, max }: Bounds,
): string | undefined {
  const length = countCharacters(text);
  if (length >= min && length <= max) {
    return undefined;
  }
  return i18n.t(min === 0 ? 'validation:maxLength' : 'validation:length', {
    min,
    max,
  });
}

/** Returns the message for `text` that is not a number within the bounds, or undefined if it is one. */
export function findNumberError(
  text: string,
  { min, max, allowsDecimals = false }: Bounds & { allowsDecimals?: boolean },
): string | undefined {
  const { value, error } = parseNumber(text, { allowsDecimals });
  if (error === 'ambiguous') {
    return i18n.t('units:numberError.ambiguous');
  }
  if (value !== undefined && value >= min && value <= max) {
    return undefined;
  }
  return i18n.t(
    allowsDecimals ? 'validation:decimalRange' : 'validation:integerRange',
    {
      min: formatNumber(min),
      max: formatNumber(max),
    },
  );
}

/** Adds an issue at `path` unless `message` is undefined. */
export function addIssue(
  context: z.RefinementCtx,
  path: (string | number)[],
  message: string | undefined,
): void {
  if (message !== undefined) {
    context.addIssue({ code: 'custom', path, message });
  }
}

/** A trimmed string with a length within `bounds`. */
export function createTextSchema(bounds: Bounds): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) =>
      addIssue(context, [], findLengthError(text, bounds)),
    );
}

/** Parses text that `findNumberError` accepted. Blank text gives null. */
export function toNumber(text: string, allowsDecimals = false): number | null {
  return parseNumber(text, { allowsDecimals }).value ?? null;
}

/** Text that parses to an integer within `bounds`. */
export function createIntegerSchema(bounds: Bounds): z.ZodType<number, string> {
  return z
    .string()
    .superRefine((text, context) =>
      addIssue(context, [], findNumberError(text, bounds)),
    )
    .transform(text => Number(toNumber(text)));
}

/** Returns the message for an inverted range or one longer than `MAX_DAY_COUNT`, or undefined. */
export function findDateRangeError(
  from: IsoDate,
  to: IsoDate,
): string | undefined {
  if (to < from) {
    return i18n.t('validation:endBeforeStart');
  }
  return countDates(from, to) > MAX_DAY_COUNT
    ? i18n.t('validation:rangeTooLong', { max: MAX_DAY_COUNT })
    : undefined;
}

/** Like `createIntegerSchema`, but blank text parses to null. */
export function createOptionalIntegerSchema(
  bounds: Bounds,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(createIntegerSchema(bounds).nullable());
}
