import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccountSync } from '../../hooks/accountSync';
import { useAppSelector } from '../../hooks/store';
import { formatQuantity } from '../../i18n/formatters';
import { formatDate, formatNumber } from '../../lib/format';
import { selectRefusedEntries } from '../../store/entryQueueSlice';

/** Explains why queued entries were dropped: those of `challengeId`, or all of them. */
export function RefusedEntries({
  challengeId,
}: {
  challengeId?: string;
}): ReactElement[] {
  const { t } = useTranslation('sync');
  const { entryQueue } = useAccountSync();
  return useAppSelector(selectRefusedEntries)
    .filter(entry => !challengeId || entry.challengeId === challengeId)
    .map(({ challengeTitle, clientId, date, message, metric, value }) => (
      <Notice
        key={clientId}
        tone="danger"
        message={t(value === 0 ? 'refusal.removalMessage' : 'refusal.message', {
          challengeTitle,
          date: formatDate(date),
          amount: metric ? formatQuantity(value, metric) : formatNumber(value),
          reason: message,
        })}
        action={{
          label: t('refusal.dismiss'),
          onPress: () => entryQueue.dismissRefusal(clientId),
        }}
      />
    ));
}
