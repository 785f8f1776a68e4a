import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Row';
import { useSignOutMutation } from '../../../hooks/auth';
import { useAppSelector } from '../../../hooks/store';
import { selectPendingEntryCount } from '../../../store/entryQueueSlice';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const signOut = useSignOutMutation();
  const count = useAppSelector(selectPendingEntryCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingEntries = count > 0;
  return (
    <>
      <Row
        icon={LogOut}
        title={t('row')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('title')}
        message={
          hasPendingEntries ? t('pendingMessage', { count }) : t('message')
        }
        confirmLabel={t(hasPendingEntries ? 'confirmDiscard' : 'confirm')}
        isDestructive={hasPendingEntries}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
      />
    </>
  );
}
