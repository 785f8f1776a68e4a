import dayjs from 'dayjs';

/** A calendar date as the API writes it: `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

export function toIsoDate(date: Date): IsoDate {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Midnight at the start of `date` in the phone's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return dayjs(date).toDate();
}

export function getToday(): IsoDate {
  return toIsoDate(new Date());
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(dayjs(date).add(dayCount, 'day').toDate());
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return dayjs(to).diff(from, 'day');
}

/** The number of dates from `from` to `to`, both included. Zero for an inverted range. */
export function countDates(from: IsoDate, to: IsoDate): number {
  return Math.max(countDaysBetween(from, to) + 1, 0);
}

/** Every date from `from` to `to`, both included. */
export function listDates(from: IsoDate, to: IsoDate): IsoDate[] {
  const length = countDates(from, to);
  return Array.from({ length }, (_, index) => addDays(from, index));
}
