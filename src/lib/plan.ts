import dayjs from 'dayjs';

/** Counts the days until `planEndsAt`. A started day counts as a whole one. */
export function countDaysLeft(planEndsAt: string): number {
  // Rounding to hours first absorbs a phone clock that is a few minutes slow.
  const hourCount = Math.round(dayjs(planEndsAt).diff(dayjs(), 'hour', true));
  return Math.max(1, Math.ceil(hourCount / 24));
}
