import type { Schema } from '../api/types';
import { getRetryDelayMs } from '../lib/backoff';
import type { AccountScope } from './AccountScope';

export type StreamEvent = Schema<'StreamEvent'>;

/** Keeps one connection to the server's event stream open until `stop`. */
export class EventStream {
  /** Identifies the current attempt, so that a superseded one does nothing. */
  private attempt: symbol | null = null;
  private closeConnection: (() => void) | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly scope: AccountScope,
    private readonly onEvent: (event: StreamEvent) => void,
  ) {}

  start(): void {
    if (!this.attempt) {
      this.failureCount = 0;
      void this.connect();
    }
  }

  stop(): void {
    this.attempt = null;
    clearTimeout(this.retryTimer);
    this.closeConnection?.();
    this.closeConnection = undefined;
  }

  private async connect(): Promise<void> {
    const { api, services } = this.scope;
    const attempt = Symbol();
    this.attempt = attempt;
    // An expired token is refreshed here.
    const accessToken = await api.getAccessToken().catch(() => null);
    if (this.attempt !== attempt) {
      return;
    }
    if (accessToken === null) {
      this.scheduleReconnection();
      return;
    }
    this.closeConnection = services.eventStreamTransport.connect(
      `${api.baseUrl}/events`,
      { Authorization: `Bearer ${accessToken}` },
      {
        onMessage: data => {
          this.failureCount = 0;
          this.onEvent(JSON.parse(data));
        },
        onFailure: status => {
          if (status === 401 || status === 403) {
            // Refetching the account refreshes the token, or shows that the
            // session or the membership has ended.
            this.onEvent({ type: 'membership' });
          }
          this.scheduleReconnection();
        },
      },
    );
  }

  private scheduleReconnection(): void {
    this.retryTimer = setTimeout(
      () => this.connect(),
      getRetryDelayMs(this.failureCount),
    );
    this.failureCount += 1;
  }
}
