import type { QueryKey } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { Throttle } from '../lib/Throttle';
import type { AccountScope } from './AccountScope';
import { EventStream, type StreamEvent } from './EventStream';

const REFETCH_INTERVAL_MS = 1_000;
/** Colleagues' entries change only a rank on Home, which can lag further. */
const HOME_STANDINGS_INTERVAL_MS = 10_000;
/** Opening the app refetches and connects at once; `resync` does not repeat that. */
const RESYNC_TOLERANCE_MS = 500;

/** Refetches the queries on screen that the server's events name. */
export class LiveUpdates {
  private readonly stream: EventStream;
  private readonly throttle = new Throttle();

  /** `onEvent` receives each event too, for work other than refetching. */
  constructor(
    private readonly scope: AccountScope,
    onEvent: (event: StreamEvent) => void,
  ) {
    this.stream = new EventStream(scope, event => {
      this.handleEvent(event);
      onEvent(event);
    });
  }

  start(): void {
    this.stream.start();
  }

  stop(): void {
    this.stream.stop();
    this.throttle.cancelAll();
  }

  private handleEvent(event: StreamEvent): void {
    switch (event.type) {
      case 'resync':
        return this.refetchAll();
      case 'standings':
        this.invalidate(queryKeys.challenge(event.challengeId));
        return this.invalidate(queryKeys.home, HOME_STANDINGS_INTERVAL_MS);
      case 'challenge':
        this.invalidate(queryKeys.challenge(event.challengeId));
        this.invalidate(queryKeys.challengeLists);
        return this.invalidate(queryKeys.home);
      case 'feed':
        return this.invalidate(queryKeys.feed(event.challengeId));
      case 'inbox':
        this.invalidate(queryKeys.inbox);
        return this.invalidate(queryKeys.home);
      case 'organization':
      case 'membership':
        return this.invalidate([]);
      case 'reminders':
        return undefined;
    }
  }

  private invalidate(
    queryKey: QueryKey,
    intervalMs = REFETCH_INTERVAL_MS,
  ): void {
    const { queryClient } = this.scope;
    this.throttle.schedule(
      `${queryKey.join()}/${intervalMs}`,
      intervalMs,
      () => {
        // Restarting a slow request at each event would never let it finish, and
        // its response may predate the event, so the refetch waits for it.
        if (queryClient.isFetching({ queryKey }) > 0) {
          this.invalidate(queryKey, intervalMs);
        } else {
          void queryClient.invalidateQueries({ queryKey });
        }
      },
    );
  }

  private refetchAll(): void {
    const freshSince = Date.now() - RESYNC_TOLERANCE_MS;
    void this.scope.queryClient.invalidateQueries(
      { predicate: query => query.state.dataUpdatedAt < freshSince },
      { cancelRefetch: false },
    );
  }
}
