import dayjs from 'dayjs';
import { toLocalDate, type IsoDate } from './dates';

// Formatters follow the phone's locale, and use only the Intl options that Hermes implements on
// both platforms: no `formatRange`, compact notation or relative time.
const NUMBER_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 2,
});
const INPUT_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 2,
  useGrouping: false,
});

const DATE_STYLES = {
  /** 14 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 14 Jan */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export const NO_BREAK_SPACE = '\u00A0';

/** Keeps a date or a time on one line. A line may still break before a year. */
function preventLineBreaks(text: string): string {
  return text.replace(/ (?!\d{4})/g, NO_BREAK_SPACE);
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** A number as the initial text of a field: no grouping, so that it is easy to edit. */
export function formatNumberInput(value: number): string {
  return INPUT_FORMAT.format(value);
}

/** Formats `percentage` (0 to 100) with exactly `fractionDigits` decimals: 40 gives "40.0%". */
export function formatPercent(percentage: number, fractionDigits = 1): string {
  return (percentage / 100).toLocaleString(undefined, {
    style: 'percent',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats a calendar date, or the local date of an ISO timestamp. */
export function formatDate(
  date: IsoDate,
  style: keyof typeof DATE_STYLES = 'short',
): string {
  return preventLineBreaks(
    toLocalDate(date).toLocaleDateString(undefined, DATE_STYLES[style]),
  );
}

export function formatDateRange(from: IsoDate, to: IsoDate): string {
  const style = dayjs(from).isSame(to, 'year') ? 'short' : 'medium';
  return from === to
    ? formatDate(from)
    : `${formatDate(from, style)}${NO_BREAK_SPACE}– ${formatDate(to, style)}`;
}

export function formatTime(timestamp: string | number): string {
  return preventLineBreaks(
    new Date(timestamp).toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    }),
  );
}
