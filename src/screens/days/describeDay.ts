import type { Day, MyDays } from '../../api/entries';
import { i18n } from '../../i18n';
import { formatQuantity } from '../../i18n/formatters';
import { KIND_METRICS, type ChallengeKind } from '../../lib/challengeKinds';
import { formatNumber } from '../../lib/format';

export interface CountingRules {
  kind: ChallengeKind;
  combination: MyDays['combination'];
}

/** Returns a sentence for each rule that decided the counted value of `day`. */
export function describeDay(day: Day, rules: CountingRules): string[] {
  const t = i18n.getFixedT(null, 'sync', 'days.reason');
  const statuses = day.entries.map(entry => entry.status);
  const healthTotals = day.entries.filter(
    entry => entry.source === 'healthStore' && entry.startedAt === null,
  );
  const reasons: string[] = [];

  if (statuses.includes('duplicate')) {
    reasons.push(
      t(rules.kind === 'cycling' ? 'duplicateRide' : 'duplicateRun'),
    );
  }
  if (healthTotals.length > 1) {
    reasons.push(t('installations'));
  }
  if (day.manualValue && day.syncedValue) {
    reasons.push(
      t(rules.combination, {
        synced: formatNumber(day.syncedValue),
        manual: formatNumber(day.manualValue),
      }),
    );
  }
  if (day.isCapped) {
    const quantity = formatQuantity(day.countedValue, KIND_METRICS[rules.kind]);
    reasons.push(t('capped', { quantity }));
  }
  return reasons;
}
