import dayjs from 'dayjs';
import type { Unit } from '../lib/challengeProgress';
import { toIsoDate } from '../lib/dates';
import { formatDate, formatNumber, formatTime } from '../lib/format';
import { i18n } from './index';

/** "6,840 steps", "5.2 km", "1 day". */
export function formatQuantity(value: number, unit: Unit): string {
  return i18n.t(`units:quantity.${unit}`, {
    count: value,
    value: formatNumber(value),
  });
}

/** "6,840", "5.2 km": a step count omits its unit, which has no abbreviation. */
export function formatShortQuantity(value: number, unit: Unit): string {
  return unit === 'steps' ? formatNumber(value) : formatQuantity(value, unit);
}

/** "1st", "22nd". */
export function formatRank(rank: number): string {
  return i18n.t('units:rank', {
    count: rank,
    ordinal: true,
    value: formatNumber(rank),
  });
}

/** "9:12 today", or "13 Jan, 9:12". */
export function formatMoment(timestamp: string | number): string {
  const time = formatTime(timestamp);
  if (dayjs().isSame(timestamp, 'day')) {
    return i18n.t('units:moment.today', { time });
  }
  const date = formatDate(toIsoDate(new Date(timestamp)));
  return i18n.t('units:moment.earlier', { date, time });
}

/** A leaderboard row as an accessibility label: "4th, BoldPenguin, 131,045 steps". */
export function describeStanding(
  rank: number,
  name: string,
  score: number,
  unit: Unit,
): string {
  return i18n.t('leaderboard:standing', {
    rank: formatRank(rank),
    name,
    score: formatQuantity(score, unit),
  });
}

/** "950", "12k", "2.5M". Hermes on iOS has no compact notation. */
export function formatCompactNumber(value: number): string {
  if (value >= 1_000_000) {
    return i18n.t('units:millions', { value: formatNumber(value / 1_000_000) });
  }
  return value >= 1000
    ? i18n.t('units:thousands', { value: formatNumber(value / 1000) })
    : formatNumber(value);
}
