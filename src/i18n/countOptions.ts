import { formatNumber } from '../lib/format';

/** Options for a plural message: `count` selects the form, and `value` is in the phone's locale. */
export function toCountOptions(count: number): {
  count: number;
  value: string;
} {
  return { count, value: formatNumber(count) };
}
