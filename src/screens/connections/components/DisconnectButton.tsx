import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import {
  useDisconnectMutation,
  useProviderName,
} from '../../../hooks/connections';
import type { Provider } from '../../../store/connectionsSlice';

interface DisconnectButtonProps {
  provider: Provider;
  className?: string;
}

export function DisconnectButton({
  provider,
  className,
}: DisconnectButtonProps): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'connections' });
  const name = useProviderName()(provider);
  const disconnect = useDisconnectMutation(provider);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    disconnect.reset();
  }

  return (
    <>
      <Button
        label={t('disconnect')}
        accessibilityLabel={t('disconnectProvider', { provider: name })}
        variant="neutral"
        size="small"
        onPress={() => setIsConfirming(true)}
        className={className}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t('disconnectTitle', { provider: name })}
        message={t(`${provider}.disconnectMessage`)}
        confirmLabel={t(`${provider}.disconnectConfirm`)}
        isDestructive
        isLoading={disconnect.isPending}
        error={disconnect.error}
        onConfirm={() =>
          disconnect.mutate(undefined, { onSuccess: closeSheet })
        }
      />
    </>
  );
}
