import { ApiError } from '../api/ApiError';
import {
  putHealthStoreStatus,
  type HealthStoreStatus,
  type StravaAuthorization,
} from '../api/connections';
import { fetchSyncWindows, type SyncWindow } from '../api/sync';
import { SerialExecutor } from '../lib/SerialExecutor';
import type { StoredDocument } from '../lib/StoredDocument';
import {
  connectionChanged,
  connectionsRestored,
  isConnected,
  NO_CONNECTION,
  selectConnections,
  syncingProviderChanged,
  type Connection,
  type Connections,
  type Provider,
  type SyncFailure,
} from '../store/connectionsSlice';
import type { AccountScope } from './AccountScope';
import { HealthUploader } from './HealthUploader';
import { countChanges, isWorkoutWindow } from './providerSync';
import { invalidateActivityQueries } from './queryInvalidation';
import { StravaClient, StravaGrantLostError } from './StravaClient';
import { updateTimeZone } from './timeZone';

/** Every member shares Strava's rate limit, so automatic syncs are spaced out. */
const STRAVA_AUTOMATIC_INTERVAL_MS = 15 * 60_000;

const FAILURES_BY_PROBLEM_CODE: Record<string, SyncFailure> = {
  stravaRateLimited: 'stravaRateLimited',
  stravaUnavailable: 'stravaUnavailable',
};

/** `requested` follows an action of the member; `automatic` does not. */
export type SyncTrigger = 'requested' | 'automatic';

/** Manages this phone's connections, and syncs the connected providers. */
export class ActivitySync {
  private readonly storedConnections: StoredDocument<Connections>;
  private readonly healthUploader: HealthUploader;
  private readonly strava: StravaClient;
  /** Keeps a sync from overlapping another one, or a change of connection. */
  private readonly tasks = new SerialExecutor();
  private readonly queuedSyncs = new Map<SyncTrigger, Promise<void>>();

  constructor(private readonly scope: AccountScope) {
    this.storedConnections = scope.createDocument('connections', 1);
    this.healthUploader = new HealthUploader(scope);
    this.strava = new StravaClient(scope);
  }

  async restore(): Promise<void> {
    const connections = await this.storedConnections.read();
    if (connections) {
      this.scope.dispatch(connectionsRestored(connections));
    }
  }

  /** Syncs after any task in progress. A failure is recorded on its connection. */
  sync(trigger: SyncTrigger): Promise<void> {
    const queuedSync =
      this.queuedSyncs.get(trigger) ??
      this.tasks.run(() => {
        this.queuedSyncs.delete(trigger);
        return this.syncProviders(trigger);
      });
    this.queuedSyncs.set(trigger, queuedSync);
    return queuedSync;
  }

  async connectHealthStore(): Promise<void> {
    const access = await this.scope.services.healthSource.requestAccess();
    await this.tasks.run(() =>
      this.setHealthStoreStatus(access === 'denied' ? 'denied' : 'connected'),
    );
    void this.sync('requested');
  }

  /** Stops reading the store. What was already synced keeps counting. */
  disconnectHealthStore(): Promise<void> {
    return this.tasks.run(() => this.setHealthStoreStatus('disconnected'));
  }

  async connectStrava(authorization: StravaAuthorization): Promise<void> {
    await this.tasks.run(async () => {
      await this.strava.connect(authorization);
      await this.update('strava', { ...NO_CONNECTION, status: 'connected' });
    });
    void this.sync('requested');
  }

  disconnectStrava(): Promise<void> {
    return this.tasks.run(async () => {
      await this.strava.disconnect();
      await this.update('strava', NO_CONNECTION);
      invalidateActivityQueries(this.scope.queryClient);
    });
  }

  /** Ends the Strava connection of an account whose membership has ended. */
  discardStravaGrant(): Promise<void> {
    return this.tasks.run(async () => {
      await this.update('strava', NO_CONNECTION);
      await this.strava.discardGrant();
    });
  }

  /** Waits for a sync in progress, which can replace the token. */
  readStravaRefreshToken(): Promise<string | undefined> {
    return this.tasks.run(() => this.strava.readRefreshToken());
  }

  private get connections(): Connections {
    return selectConnections(this.scope.getState());
  }

  private async syncProviders(trigger: SyncTrigger): Promise<void> {
    let windowsRequest: Promise<SyncWindow[]> | undefined;
    const getWindows = (): Promise<SyncWindow[]> =>
      (windowsRequest ??= this.fetchWindows());

    if (this.connections.healthStore.status !== 'disconnected') {
      await this.runProviderSync('healthStore', async () => {
        await this.refreshHealthAccess();
        if (isConnected(this.connections.healthStore)) {
          await this.syncHealthStore(await getWindows());
        }
      });
    }
    if (this.isStravaDue(trigger)) {
      await this.runProviderSync('strava', async () =>
        this.syncStrava(await getWindows()),
      );
    }
  }

  private async fetchWindows(): Promise<SyncWindow[]> {
    await updateTimeZone(this.scope);
    return fetchSyncWindows(this.scope.api, this.scope.signal);
  }

  private async runProviderSync(
    provider: Provider,
    syncProvider: () => Promise<void>,
  ): Promise<void> {
    this.scope.dispatch(syncingProviderChanged(provider));
    try {
      await syncProvider();
    } catch (error) {
      await this.update(provider, describeFailure(provider, error));
    } finally {
      this.scope.dispatch(syncingProviderChanged(null));
    }
  }

  /** The member can grant or revoke access in the system's settings at any time. */
  private async refreshHealthAccess(): Promise<void> {
    const isDenied =
      (await this.scope.services.healthSource.getAccess()) === 'denied';
    if (isDenied === isConnected(this.connections.healthStore)) {
      await this.setHealthStoreStatus(isDenied ? 'denied' : 'connected');
    }
  }

  private async setHealthStoreStatus(status: HealthStoreStatus): Promise<void> {
    const { api, services, signal } = this.scope;
    const isAwaitingData =
      status === 'connected' &&
      (await services.healthSource.getAccess()) === 'undisclosed';
    await this.update('healthStore', {
      ...NO_CONNECTION,
      status: isAwaitingData ? 'awaitingData' : status,
    });
    // The phone's status decides what is read, so the server's copy can lag.
    putHealthStoreStatus(api, status, signal).catch(() => undefined);
  }

  private async syncHealthStore(windows: SyncWindow[]): Promise<void> {
    const { changeCount, failure, hasData, skipMessages } =
      await this.healthUploader.upload(windows);
    this.refreshQueries(changeCount);
    await this.update('healthStore', {
      failure,
      skipMessages,
      ...(hasData && { status: 'connected' }),
      ...(!failure && { lastSyncAt: Date.now() }),
    });
  }

  private isStravaDue(trigger: SyncTrigger): boolean {
    const { status, lastSyncAt } = this.connections.strava;
    const ageMs = Date.now() - (lastSyncAt ?? 0);
    return (
      status === 'connected' &&
      (trigger === 'requested' || ageMs >= STRAVA_AUTOMATIC_INTERVAL_MS)
    );
  }

  private async syncStrava(windows: SyncWindow[]): Promise<void> {
    const summary = windows.some(isWorkoutWindow)
      ? await this.strava.sync()
      : null;
    this.refreshQueries(summary ? countChanges(summary) : 0);
    await this.update('strava', {
      failure: null,
      lastSyncAt: Date.now(),
      skipMessages: summary?.skipped.map(item => item.message) ?? [],
    });
  }

  private refreshQueries(changeCount: number): void {
    if (changeCount > 0) {
      invalidateActivityQueries(this.scope.queryClient);
    }
  }

  private async update(
    provider: Provider,
    changes: Partial<Connection>,
  ): Promise<void> {
    this.scope.dispatch(connectionChanged({ provider, ...changes }));
    await this.storedConnections.write(this.connections);
  }
}

function describeFailure(
  provider: Provider,
  error: unknown,
): Partial<Connection> {
  if (error instanceof StravaGrantLostError) {
    return { status: 'error', failure: null };
  }
  if (error instanceof ApiError) {
    return {
      failure:
        FAILURES_BY_PROBLEM_CODE[error.code ?? ''] ?? 'serverUnreachable',
    };
  }
  return {
    failure:
      provider === 'strava' ? 'stravaUnavailable' : 'healthStoreUnreadable',
  };
}
