import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import {
  StaleDataNotice,
  useIsStale,
  type QueryStatus,
} from '../../components/QueryState';
import { useSyncActivity } from '../../hooks/accountSync';
import { useProviderName } from '../../hooks/connections';
import { useAppSelector } from '../../hooks/store';
import { useAgeText } from '../../hooks/useAgeText';
import {
  isConnected,
  selectConnections,
  selectSyncingProvider,
} from '../../store/connectionsSlice';
import { selectPendingEntryCount } from '../../store/entryQueueSlice';

/** Shows the sync status with the highest priority. `query` is the screen's main query. */
export function SyncBanner({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const getAgeText = useAgeText();
  const getProviderName = useProviderName();
  const syncActivity = useSyncActivity();
  const isStale = useIsStale(query);
  const pendingCount = useAppSelector(selectPendingEntryCount);
  const syncingProvider = useAppSelector(selectSyncingProvider);
  const { healthStore, strava } = useAppSelector(selectConnections);

  const activeConnections = [healthStore, strava].filter(isConnected);
  const failure = activeConnections.find(item => item.failure)?.failure;
  const provider = getProviderName('healthStore');
  const openConnections = (): void => navigation.navigate('Connections');
  const renderWarning = (
    message: string,
    label: string,
    onPress: () => void,
  ): ReactElement => (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={message}
      action={{ label, onPress }}
    />
  );

  if (isStale) {
    const detail =
      pendingCount > 0
        ? t('banner.waiting', { count: pendingCount })
        : undefined;
    return <StaleDataNotice query={query} detail={detail} />;
  }
  if (syncingProvider) {
    const message = t('syncing', {
      provider: getProviderName(syncingProvider),
    });
    return <Notice tone="surface" icon={RefreshCw} message={message} />;
  }
  if (pendingCount > 0) {
    return (
      <Notice
        tone="warning"
        icon={CloudUpload}
        message={t('banner.uploading', { count: pendingCount })}
        action={{ label: t('banner.retry'), onPress: syncActivity }}
      />
    );
  }
  if (strava.status === 'error') {
    return renderWarning(
      t('banner.stravaError'),
      t('banner.reconnect'),
      openConnections,
    );
  }
  if (failure) {
    return renderWarning(
      t(`failure.${failure}`, { provider }),
      t('banner.retry'),
      syncActivity,
    );
  }
  if (healthStore.status === 'denied') {
    return renderWarning(
      t('banner.denied', { provider }),
      t('banner.fix'),
      openConnections,
    );
  }
  if (activeConnections.length === 0) {
    return (
      <Notice
        tone="surface"
        icon={RefreshCw}
        message={t('banner.updated', { age: getAgeText(query.dataUpdatedAt) })}
        action={{ label: t('banner.connect'), onPress: openConnections }}
      />
    );
  }
  const lastSyncAt = Math.max(
    ...activeConnections.map(item => item.lastSyncAt ?? 0),
  );
  return (
    <Notice
      tone="surface"
      icon={RefreshCw}
      message={
        lastSyncAt
          ? t('synced', { age: getAgeText(lastSyncAt) })
          : t('neverSynced')
      }
      action={{ label: t('syncNow'), onPress: syncActivity }}
    />
  );
}
