import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  createStravaAuthorizationUrl,
  fetchConnections,
  type ServerConnections,
  type StravaAuthorization,
} from '../api/connections';
import { queryKeys } from '../api/queryKeys';
import type { HealthAvailability } from '../services/HealthSource';
import {
  isConnected,
  selectConnections,
  type Provider,
} from '../store/connectionsSlice';
import { useAccountSync } from './accountSync';
import { useDeviceQuery } from './deviceQuery';
import type { Mutation } from './invalidatingMutation';
import { useApi, useRuntime, useServices } from './runtime';
import { useAppSelector } from './store';

const CONNECT_STRAVA_KEY = ['connectStrava'];

export function useConnectedProviderCount(): number {
  return useAppSelector(
    state => Object.values(selectConnections(state)).filter(isConnected).length,
  );
}

/** Returns a function that gives a provider's name on this phone. */
export function useProviderName(): (provider: Provider) => string {
  const { t } = useTranslation('sync');
  const { storeName } = useServices().healthSource;
  return provider =>
    t(`provider.${provider === 'strava' ? provider : storeName}`);
}

export function useServerConnectionsQuery(): UseQueryResult<ServerConnections> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.connections,
    queryFn: () => fetchConnections(api),
  });
}

export function useHealthAvailabilityQuery(): UseQueryResult<HealthAvailability> {
  const { healthSource } = useServices();
  return useDeviceQuery('healthAvailability', () =>
    healthSource.getAvailability(),
  );
}

export function useConnectHealthStoreMutation(): Mutation<void> {
  const { activity } = useAccountSync();
  return useMutation({ mutationFn: () => activity.connectHealthStore() });
}

/** Opens Strava's consent page. `useConnectStravaMutation` handles its redirect. */
export function useAuthorizeStravaMutation(): Mutation<void> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      services.authorizationBrowser.open(
        await createStravaAuthorizationUrl(api),
      ),
  });
}

export function useConnectStravaMutation(): Mutation<StravaAuthorization> {
  const { activity } = useAccountSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: CONNECT_STRAVA_KEY,
    mutationFn: authorization => activity.connectStrava(authorization),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.connections }),
  });
}

export function useIsConnectingStrava(): boolean {
  return useIsMutating({ mutationKey: CONNECT_STRAVA_KEY }) > 0;
}

export function useDisconnectMutation(provider: Provider): Mutation<void> {
  const { activity } = useAccountSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      provider === 'strava'
        ? activity.disconnectStrava()
        : activity.disconnectHealthStore(),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.connections }),
  });
}
