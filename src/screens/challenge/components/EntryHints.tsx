import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { Text } from '../../../components/Text';
import { useMyDaysQuery, usePendingEntries } from '../../../hooks/entries';
import { formatQuantity } from '../../../i18n/formatters';
import type { IsoDate } from '../../../lib/dates';

/** Explains how a new entry combines with what `date` already has. */
export function EntryHints({
  challenge,
  date,
}: {
  challenge: Challenge;
  date: IsoDate;
}): ReactElement {
  const { t } = useTranslation('logEntry', { keyPrefix: 'hint' });
  const days = useMyDaysQuery(challenge.id).data;
  const pendingEntry = usePendingEntries(challenge.id).find(
    entry => entry.date === date,
  );
  const day = days?.items.find(item => item.date === date);

  const describeAmount = (
    key: 'replaces' | 'larger' | 'sum' | 'cap',
    amount: number | null | undefined,
  ): string | null =>
    amount
      ? t(key, { amount: formatQuantity(amount, challenge.metric) })
      : null;

  const hints = [
    describeAmount('replaces', pendingEntry?.value ?? day?.manualValue),
    days && describeAmount(days.combination, day?.syncedValue),
    describeAmount('cap', challenge.dailyCap),
    challenge.kind === 'sleep' && t('sleep'),
  ];
  return (
    <Text variant="caption" className="min-h-5 text-center">
      {hints.filter(Boolean).join('\n')}
    </Text>
  );
}
