import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import {
  usePurchaseMutation,
  useRestorePurchaseMutation,
} from '../../hooks/plan';
import { BillingError } from '../../services/Billing';

export function PlanActions({
  purchaseLabel,
  isMainAction,
}: {
  purchaseLabel: string;
  /** Makes the purchase button the screen's one filled button. */
  isMainAction: boolean;
}): ReactElement {
  const { t } = useTranslation('plan');
  const purchase = usePurchaseMutation();
  const restore = useRestorePurchaseMutation();
  const error = purchase.error ?? restore.error;

  // Success can unmount these buttons, so the outcome is awaited. A failure
  // shows through `error`.
  async function purchasePlan(): Promise<void> {
    restore.reset();
    const outcome = await purchase.mutateAsync().catch(() => null);
    if (outcome) {
      showToast(t(`outcome.${outcome}`));
    }
  }

  async function restorePlan(): Promise<void> {
    purchase.reset();
    const status = await restore.mutateAsync().catch(() => null);
    if (status === 'active') {
      showToast(t('restored'));
    } else if (status) {
      showToast(t('nothingToRestore'), 'info');
    }
  }

  return (
    <>
      {error && (
        <Notice
          tone="danger"
          message={
            error instanceof BillingError
              ? t(`error.${error.reason}`)
              : getErrorMessage(error)
          }
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={purchaseLabel}
          variant={isMainAction ? 'primary' : 'secondary'}
          size="small"
          className="grow"
          isLoading={purchase.isPending}
          isDisabled={restore.isPending}
          onPress={purchasePlan}
        />
        <Button
          label={t('restore')}
          variant="neutral"
          size="small"
          className="grow"
          isLoading={restore.isPending}
          isDisabled={purchase.isPending}
          onPress={restorePlan}
        />
      </View>
    </>
  );
}
