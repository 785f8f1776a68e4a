import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from './api/client';
import { createQueryClient } from './api/queryClient';
import { Session } from './api/Session';
import { createTransport } from './api/transport';
import type { Services } from './services/Services';
import { createStore, type AppStore } from './store';
import { restorePreferences } from './store/preferencesStorage';
import { updateRequired } from './store/sessionSlice';
import { SyncController } from './sync/SyncController';

/** The app's long-lived objects, shared by the screens and background tasks. */
export interface Runtime {
  api: ApiClient;
  queryClient: QueryClient;
  services: Services;
  session: Session;
  store: AppStore;
  sync: SyncController;
}

/** Removes the shared files and the reminders, which are not stored by account. */
async function clearDeviceData({
  fileSharing,
  pushService,
}: Services): Promise<void> {
  await Promise.allSettled([
    fileSharing.deleteSharedFiles(),
    pushService.clearMessages(),
  ]);
}

export function createRuntime(services: Services): Runtime {
  const { config, secureStorage } = services;
  const store = createStore();
  const queryClient = createQueryClient();
  const transport = createTransport(config, () =>
    store.dispatch(updateRequired()),
  );
  const session = new Session({
    clearDeviceData: () => clearDeviceData(services),
    queryClient,
    secureStorage,
    store,
    transport,
  });
  const api = createApiClient(config.apiUrl, transport, session);
  const sync = new SyncController(
    { api, queryClient, services, store },
    session,
  );

  return { api, queryClient, services, session, store, sync };
}

/** Loads what the first screen depends on from the device's storage. */
export async function restoreRuntime(runtime: Runtime): Promise<void> {
  await Promise.all([
    restorePreferences(runtime.store, runtime.services.storage),
    runtime.session.restore(),
  ]);
}
