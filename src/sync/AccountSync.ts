import { focusManager, onlineManager } from '@tanstack/react-query';
import { AccountScope, type SyncDependencies } from './AccountScope';
import { ActivitySync } from './ActivitySync';
import { EntryQueue } from './EntryQueue';
import type { StreamEvent } from './EventStream';
import { LiveUpdates } from './LiveUpdates';
import { QueryCacheStorage } from './QueryCacheStorage';
import { Reminders } from './Reminders';
import { updateTimeZone } from './timeZone';

/** Synchronizes one account's local data with the server. */
export class AccountSync {
  readonly activity: ActivitySync;
  readonly entryQueue: EntryQueue;
  readonly reminders: Reminders;
  /** Resolves once the stored state is loaded, or has failed to load. */
  readonly restoration: Promise<void>;
  private readonly scope: AccountScope;
  private readonly liveUpdates: LiveUpdates;
  private readonly queryCache: QueryCacheStorage;

  constructor(
    readonly accountId: string,
    dependencies: SyncDependencies,
  ) {
    this.scope = new AccountScope(accountId, dependencies);
    this.activity = new ActivitySync(this.scope);
    this.entryQueue = new EntryQueue(this.scope);
    this.reminders = new Reminders(this.scope);
    this.queryCache = new QueryCacheStorage(this.scope);
    this.liveUpdates = new LiveUpdates(this.scope, event =>
      this.handleEvent(event),
    );
    this.restoration = this.restore();
  }

  /**
   * Syncs and listens for events whenever the app is open and online, until
   * the returned function is called. The account must be a member.
   */
  start(): () => void {
    const { backgroundScheduler } = this.scope.services;
    const handleAppStateChange = (): void => {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        this.liveUpdates.start();
        void this.syncAll();
      } else {
        this.liveUpdates.stop();
        void this.queryCache.save();
      }
    };
    const unsubscribeFocus = focusManager.subscribe(handleAppStateChange);
    const unsubscribeOnline = onlineManager.subscribe(handleAppStateChange);
    const stop = (): void => {
      unsubscribeFocus();
      unsubscribeOnline();
      this.liveUpdates.stop();
    };

    handleAppStateChange();
    if (focusManager.isFocused()) {
      this.reminders
        .requestPermissionOnce()
        .catch(error => console.warn('Requesting notifications failed', error));
    }
    backgroundScheduler
      .schedule(() => this.syncAll())
      .catch(error => console.warn('Background fetch is unavailable', error));
    this.scope.onClose(stop);
    return stop;
  }

  /** Uploads entries and activity, and refreshes the reminders. Never rejects. */
  async syncAll(): Promise<void> {
    await this.restoration;
    await updateTimeZone(this.scope).catch(() => undefined);
    await Promise.allSettled([
      this.entryQueue.flush(),
      this.activity.sync('automatic'),
      this.reminders.refresh(),
    ]);
  }

  /** Stops all work and keeps the stored data, as on session expiry. */
  close(): void {
    this.scope.close();
  }

  /** Stops all work and removes the account's data from the phone. Never rejects. */
  async erase(): Promise<void> {
    await Promise.allSettled([
      this.scope.erase(),
      this.reminders.clear(),
      this.scope.services.backgroundScheduler.cancel(),
    ]);
  }

  private async restore(): Promise<void> {
    await Promise.all(
      [this.queryCache, this.entryQueue, this.activity].map(part =>
        part
          .restore()
          .catch(error => console.warn('Reading stored data failed', error)),
      ),
    );
  }

  private handleEvent({ type }: StreamEvent): void {
    if (type === 'resync') {
      // The server is reachable again, so the queue need not wait for its timer.
      void this.entryQueue.flush();
    }
    if (type === 'reminders' || type === 'challenge' || type === 'membership') {
      void this.reminders.refresh();
    }
  }
}
