import { toIsoDate, type IsoDate } from '../dates';
import type { SleepSample, StepBucket } from './healthSamples';
import { getDurationMs, mergeTimeSpans, type TimeSpan } from './timeSpans';

/** Values by local date. */
export type DailyTotals = Map<IsoDate, number>;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Sleep that resumes within this interval belongs to the same night. */
const MAX_SLEEP_GAP_MS = 2 * HOUR_MS;

function groupByDate(
  values: [Date, number][],
  combine: (total: number, value: number) => number,
): DailyTotals {
  const totals: DailyTotals = new Map();
  for (const [instant, value] of values) {
    const date = toIsoDate(instant);
    totals.set(date, combine(totals.get(date) ?? 0, value));
  }
  return totals;
}

function sumByDate(values: [Date, number][]): DailyTotals {
  return groupByDate(values, (total, value) => total + value);
}

/**
 * Returns steps plus wheelchair pushes per date. Several origins record the
 * same movement, so each unit takes its largest bucket and not their sum.
 */
export function sumStepsByDate(buckets: readonly StepBucket[]): DailyTotals {
  const totals: DailyTotals = new Map();
  for (const unit of new Set(buckets.map(bucket => bucket.unit))) {
    const largestCounts = groupByDate(
      buckets
        .filter(bucket => bucket.unit === unit)
        .map(bucket => [bucket.startedAt, bucket.count]),
      Math.max,
    );
    for (const [date, count] of largestCounts) {
      totals.set(date, (totals.get(date) ?? 0) + count);
    }
  }
  return totals;
}

/**
 * Returns hours asleep per date of waking. Overlapping samples count once. A
 * date is 0 if its only sleep turned out to be the start of the next night.
 */
export function sumSleepHoursByDate(
  samples: readonly SleepSample[],
): DailyTotals {
  const asleepSpans = mergeTimeSpans(
    samples.filter(sample => sample.stage === 'asleep'),
  );
  const hours: [Date, number][] = [];
  for (const session of mergeTimeSpans(asleepSpans, MAX_SLEEP_GAP_MS)) {
    for (const span of asleepSpans) {
      if (
        span.startedAt >= session.startedAt &&
        span.endedAt <= session.endedAt
      ) {
        hours.push(
          [session.endedAt, getDurationMs(span) / HOUR_MS],
          [span.endedAt, 0],
        );
      }
    }
  }
  return sumByDate(hours);
}

/** Returns mindful minutes per start date. Overlapping sessions count once. */
export function sumMindfulMinutesByDate(
  sessions: readonly TimeSpan[],
): DailyTotals {
  return sumByDate(
    mergeTimeSpans(sessions).map(span => [
      span.startedAt,
      getDurationMs(span) / MINUTE_MS,
    ]),
  );
}
