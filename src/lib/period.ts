import { addDays, getToday, type IsoDate } from './dates';

interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** A number of days that ends today, or fixed dates. */
export type Period = number | DateRange;

export function getDateRange(period: Period): DateRange {
  return typeof period === 'number'
    ? { from: addDays(getToday(), 1 - period), to: getToday() }
    : period;
}
