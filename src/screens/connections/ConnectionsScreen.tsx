import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { QueryFallback, StaleDataNotice } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSyncActivity } from '../../hooks/accountSync';
import { useServerConnectionsQuery } from '../../hooks/connections';
import { HealthStoreCard } from './components/HealthStoreCard';
import { StravaCard } from './components/StravaCard';

export function ConnectionsScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const query = useServerConnectionsQuery();
  const syncActivity = useSyncActivity();

  return (
    <Screen
      header={<Header title={t('connections.title')} />}
      onRefresh={() => Promise.all([query.refetch(), syncActivity()])}
    >
      <StaleDataNotice query={query} />
      <HealthStoreCard />
      {!query.data && (
        <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />
      )}
      {query.data?.isStravaAvailable && (
        <StravaCard serverStatus={query.data.strava.status} />
      )}
      <Card>
        <View className="flex-row items-center gap-2">
          <Icon icon={ShieldCheck} color="primary" />
          <Text weight="medium" role="heading" className="flex-1">
            {t('connections.privacy.title')}
          </Text>
        </View>
        <Text variant="caption">{t('connections.privacy.message')}</Text>
      </Card>
    </Screen>
  );
}
