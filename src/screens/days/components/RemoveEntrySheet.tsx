import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../api/challenges';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { SheetControlProps } from '../../../components/Sheet';
import { useLogEntry } from '../../../hooks/entries';
import { formatQuantity } from '../../../i18n/formatters';
import { formatDate } from '../../../lib/format';
import type { ListedDay } from '../listDays';

interface RemoveEntrySheetProps extends SheetControlProps {
  challenge: Challenge;
  day: ListedDay;
}

export function RemoveEntrySheet({
  challenge,
  day,
  ...sheet
}: RemoveEntrySheetProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'days' });
  const logEntry = useLogEntry();
  const remove = useMutation({
    // The value 0 removes a manual entry.
    mutationFn: () =>
      logEntry({
        challengeId: challenge.id,
        challengeTitle: challenge.title,
        date: day.date,
        value: 0,
      }),
    onSuccess: sheet.onClose,
  });
  return (
    <ConfirmSheet
      {...sheet}
      isDestructive
      title={t('removeTitle')}
      message={t(
        day.syncedValue ? 'removeMessageWithSynced' : 'removeMessage',
        {
          quantity: formatQuantity(
            day.pendingValue ?? day.manualValue ?? 0,
            challenge.metric,
          ),
          date: formatDate(day.date),
        },
      )}
      confirmLabel={t('removeConfirm')}
      isLoading={remove.isPending}
      error={remove.error}
      onConfirm={remove.mutate}
    />
  );
}
