import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useSyncActivity } from '../../../hooks/accountSync';
import { useProviderName } from '../../../hooks/connections';
import { useAppSelector } from '../../../hooks/store';
import { useAgeText } from '../../../hooks/useAgeText';
import {
  selectConnections,
  selectSyncingProvider,
  type Provider,
} from '../../../store/connectionsSlice';
import { DisconnectButton } from './DisconnectButton';

/** The last sync, its problems, and the actions of a connected provider. */
export function SyncDetails({
  provider,
}: {
  provider: Provider;
}): ReactElement {
  const { t } = useTranslation('sync');
  const name = useProviderName()(provider);
  const getAgeText = useAgeText();
  const syncActivity = useSyncActivity();
  const { failure, lastSyncAt, skipMessages } =
    useAppSelector(selectConnections)[provider];
  const isSyncing = useAppSelector(selectSyncingProvider) === provider;

  return (
    <>
      <View
        accessible
        className="flex-row flex-wrap justify-between gap-x-3 border-t border-track pt-3"
      >
        <Text variant="caption">{t('connections.lastSync')}</Text>
        <Text variant="caption" weight="medium" color="text">
          {lastSyncAt ? getAgeText(lastSyncAt) : t('connections.never')}
        </Text>
      </View>
      {failure && (
        <Notice
          tone="warning"
          message={t(`failure.${failure}`, { provider: name })}
        />
      )}
      {skipMessages.length > 0 && (
        <Notice
          tone="warning"
          message={t('connections.skipped', {
            count: skipMessages.length,
            reason: skipMessages[0],
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('syncNow')}
          accessibilityLabel={t('connections.syncProvider', { provider: name })}
          variant="secondary"
          size="small"
          isLoading={isSyncing}
          onPress={syncActivity}
          className="grow"
        />
        <DisconnectButton provider={provider} className="grow" />
      </View>
    </>
  );
}
