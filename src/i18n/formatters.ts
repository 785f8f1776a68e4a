import dayjs from 'dayjs';
import type { Metric } from '../lib/challengeKinds';
import { toIsoDate } from '../lib/dates';
import { formatDate, formatNumber, formatTime } from '../lib/format';
import { i18n } from './index';

/** A challenge with a daily goal scores in days, whatever its metric. */
export type Unit = Metric | 'days';

/** "6,840 steps", "5.2 km", "1 day". */
export function formatQuantity(value: number, unit: Unit): string {
  return i18n.t(`units:quantity.${unit}`, {
    count: value,
    value: formatNumber(value),
  });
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
