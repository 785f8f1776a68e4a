import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { QueryFallback, StaleDataNotice } from '../../components/QueryState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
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
      <RowGroup>
        <Row
          icon={ShieldCheck}
          title={t('connections.privacy.title')}
          subtitle={t('connections.privacy.message')}
        />
      </RowGroup>
    </Screen>
  );
}
