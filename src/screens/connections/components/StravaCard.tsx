import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerConnections } from '../../../api/connections';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import {
  useAuthorizeStravaMutation,
  useIsConnectingStrava,
} from '../../../hooks/connections';
import { useAppSelector } from '../../../hooks/store';
import { useConsentGate } from '../../../hooks/useConsentGate';
import {
  selectConnections,
  type ConnectionStatus,
} from '../../../store/connectionsSlice';
import { DisconnectButton } from './DisconnectButton';
import { ProviderCard, type ProviderStatus } from './ProviderCard';
import { SyncDetails } from './SyncDetails';

type ServerStatus = ServerConnections['strava']['status'];

/** The tokens are stored on one phone only, and the server detects a revocation first. */
function resolveStatus(
  phoneStatus: ConnectionStatus,
  serverStatus: ServerStatus,
): ProviderStatus {
  if (serverStatus === 'error') {
    return 'error';
  }
  return phoneStatus === 'disconnected' && serverStatus === 'connected'
    ? 'otherPhone'
    : phoneStatus;
}

export function StravaCard({
  serverStatus,
}: {
  serverStatus: ServerStatus;
}): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'connections.strava' });
  const connection = useAppSelector(selectConnections).strava;
  const authorize = useAuthorizeStravaMutation();
  const isConnecting = useIsConnectingStrava();
  const { requireConsent, consentSheet } = useConsentGate();
  const status = resolveStatus(connection.status, serverStatus);

  return (
    <ProviderCard
      provider="strava"
      status={status}
      description={t(status === 'error' ? 'errorMessage' : 'description')}
    >
      {authorize.error && (
        <Notice tone="danger" message={getErrorMessage(authorize.error)} />
      )}
      {status === 'connected' ? (
        <SyncDetails provider="strava" />
      ) : (
        <Button
          label={t(status === 'error' ? 'reconnect' : 'connect')}
          variant={status === 'error' ? 'primary' : 'secondary'}
          isLoading={authorize.isPending || isConnecting}
          onPress={() => requireConsent(authorize.mutate)}
        />
      )}
      {(status === 'error' || status === 'otherPhone') && (
        <DisconnectButton provider="strava" />
      )}
      {consentSheet}
    </ProviderCard>
  );
}
