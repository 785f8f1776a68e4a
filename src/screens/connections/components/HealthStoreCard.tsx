import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import {
  useConnectHealthStoreMutation,
  useHealthAvailabilityQuery,
  useProviderName,
} from '../../../hooks/connections';
import { useServices } from '../../../hooks/runtime';
import { useAppSelector } from '../../../hooks/store';
import { useConsentGate } from '../../../hooks/useConsentGate';
import { selectConnections } from '../../../store/connectionsSlice';
import { AccessHelp } from './AccessHelp';
import { DisconnectButton } from './DisconnectButton';
import { ProviderCard } from './ProviderCard';
import { SyncDetails } from './SyncDetails';

export function HealthStoreCard(): ReactElement {
  const { t } = useTranslation('sync', {
    keyPrefix: 'connections.healthStore',
  });
  const { healthSource } = useServices();
  const provider = useProviderName()('healthStore');
  const connection = useAppSelector(selectConnections).healthStore;
  const { data: availability = 'available' } = useHealthAvailabilityQuery();
  const connect = useConnectHealthStoreMutation();
  const { requireConsent, consentSheet } = useConsentGate();
  const status =
    availability === 'available' ? connection.status : availability;

  return (
    <ProviderCard
      provider="healthStore"
      status={status}
      description={
        status === 'unavailable'
          ? t('unavailable')
          : t(`description.${healthSource.storeName}`)
      }
    >
      {connect.error && (
        <Notice tone="danger" message={getErrorMessage(connect.error)} />
      )}
      {status === 'updateRequired' && (
        <Button
          label={t('install', { provider })}
          onPress={() => healthSource.openSettings()}
        />
      )}
      {status === 'disconnected' && (
        <Button
          label={t('connect')}
          accessibilityLabel={t('connectLabel', { provider })}
          isLoading={connect.isPending}
          onPress={() => requireConsent(connect.mutate)}
        />
      )}
      {(status === 'denied' || status === 'awaitingData') && <AccessHelp />}
      {status === 'denied' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('askAgain')}
            variant="secondary"
            size="small"
            isLoading={connect.isPending}
            onPress={connect.mutate}
            className="grow"
          />
          <DisconnectButton provider="healthStore" className="grow" />
        </View>
      )}
      {(status === 'connected' || status === 'awaitingData') && (
        <SyncDetails provider="healthStore" />
      )}
      {consentSheet}
    </ProviderCard>
  );
}
