import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { IntroCard } from '../../components/IntroCard';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useDeleteAccountMutation } from '../../hooks/account';
import { useMe } from '../../hooks/me';
import { useIsManager } from '../../hooks/roles';
import { ExportRow } from './components/ExportRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const { email } = useMe();
  const isManager = useIsManager();
  const deleteAccount = useDeleteAccountMutation(() => showToast(t('deleted')));
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  return (
    <Screen header={<Header title={t('row')} />}>
      <IntroCard
        illustration={wastebasket}
        title={t('title')}
        message={t('message')}
      >
        <View>
          <Row icon={UserX} title={t('effects.account')} />
          <Row icon={Activity} title={t('effects.entries')} />
          {isManager && <Row icon={Flag} title={t('effects.challenges')} />}
        </View>
        <Button
          label={t('submit')}
          variant="danger"
          onPress={openConfirmation}
        />
      </IntroCard>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('confirmTitle')}
        message={t('confirmMessage', { email })}
        confirmLabel={t('confirm')}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
      />
    </Screen>
  );
}
