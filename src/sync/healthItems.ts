import type { HealthItem, SyncWindow } from '../api/sync';
import {
  sumMindfulMinutesByDate,
  sumSleepHoursByDate,
  sumStepsByDate,
  type DailyTotals,
} from '../lib/activity/dailyTotals';
import type { TimeSpan } from '../lib/activity/timeSpans';
import { addDays, getToday, toIsoDate, toLocalDate } from '../lib/dates';
import type { HealthSource } from '../services/HealthSource';

type Kind = SyncWindow['kind'];

function roundValue(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/**
 * Returns a span that covers `windows` and one date on each side, where a
 * night can start or end. Returns null if every window is in the future.
 */
function getReadSpan(windows: readonly SyncWindow[]): TimeSpan | null {
  const today = getToday();
  const dates = windows
    .filter(({ from }) => from <= today)
    .flatMap(({ from, to }) => [from, to < today ? to : today])
    .sort();
  const firstDate = dates.at(0);
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) {
    return null;
  }
  return {
    startedAt: toLocalDate(addDays(firstDate, -1)),
    endedAt: toLocalDate(addDays(lastDate, 2)),
  };
}

async function readItems(
  source: HealthSource,
  kind: Kind,
  span: TimeSpan,
  installationId: string,
): Promise<HealthItem[]> {
  const listTotals = (totals: DailyTotals, decimals: number): HealthItem[] =>
    [...totals].map(([date, total]) => ({
      externalId: `${installationId}:${kind}:${date}`,
      kind,
      date,
      value: roundValue(total, decimals),
    }));

  switch (kind) {
    case 'steps':
      return listTotals(sumStepsByDate(await source.readStepBuckets(span)), 0);
    case 'sleep':
      return listTotals(
        sumSleepHoursByDate(await source.readSleepSamples(span)),
        2,
      );
    case 'meditation':
      return listTotals(
        sumMindfulMinutesByDate(await source.readMindfulSessions(span)),
        0,
      );
    case 'running':
    case 'cycling':
      return (await source.readWorkouts(span))
        .filter(workout => workout.kind === kind)
        .map(({ id, startedAt, endedAt, distanceMeters }) => ({
          externalId: id,
          kind,
          date: toIsoDate(startedAt),
          value: roundValue(distanceMeters / 1000, 2),
          startedAt: startedAt.toISOString(),
          endedAt: endedAt.toISOString(),
        }));
    case 'reading':
    case 'quiz':
      return [];
  }
}

/** Returns the ids of the challenges in which `item` counts, sorted. */
export function findChallengeIds(
  item: HealthItem,
  windows: readonly SyncWindow[],
): string[] {
  return windows
    .filter(
      ({ kind, from, to }) =>
        kind === item.kind && from <= item.date && item.date <= to,
    )
    .map(({ challengeId }) => challengeId)
    .sort();
}

/** Reads the items of `kind` that fall inside one of `windows`. */
export async function readHealthItems(
  source: HealthSource,
  kind: Kind,
  windows: readonly SyncWindow[],
  installationId: string,
): Promise<HealthItem[]> {
  const span = getReadSpan(windows.filter(item => item.kind === kind));
  const items = span ? await readItems(source, kind, span, installationId) : [];
  return items.filter(item => findChallengeIds(item, windows).length > 0);
}

/**
 * Whether `item` shows that an earlier total of its date is void: sleep synced
 * before midnight has become part of a longer night. Any other zero can mean
 * that the store is withholding data, and erases nothing.
 */
export function isVoidTotal(item: HealthItem): boolean {
  return item.kind === 'sleep' && item.value === 0;
}
