import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Row';
import { useMembership } from '../../../hooks/me';
import { useLeaveOrganizationMutation } from '../../../hooks/membership';

export function LeaveOrganizationRow(): ReactElement {
  const { t } = useTranslation('account');
  const { name } = useMembership().organization;
  const leave = useLeaveOrganizationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    leave.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Row
        icon={DoorOpen}
        title={t('leave.row')}
        isDestructive
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('leave.title', { name })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        isDestructive
        isLoading={leave.isPending}
        error={leave.error}
        onConfirm={leave.mutate}
      />
    </>
  );
}
