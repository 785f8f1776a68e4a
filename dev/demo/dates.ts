import dayjs from 'dayjs';

/** The zone of the demo organizations and their members. */
export const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the ISO date `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Returns the current time of day, `dayOffset` days from today. */
export function getRelativeTime(dayOffset: number): Date {
  return dayjs().add(dayOffset, 'day').toDate();
}

export function isWeekend(dayOffset: number): boolean {
  return [0, 6].includes(dayjs().add(dayOffset, 'day').day());
}

/** Returns the offsets from `first` to `last`, both inclusive. */
export function listDayOffsets(first: number, last: number): number[] {
  const length = Math.max(0, last - first + 1);
  return Array.from({ length }, (_, index) => first + index);
}
