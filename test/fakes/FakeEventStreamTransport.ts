import type { Schema } from '../../src/api/types';
import type {
  EventStreamListener,
  EventStreamTransport,
} from '../../src/services/EventStreamTransport';

export class FakeEventStreamTransport implements EventStreamTransport {
  /** The `Authorization` header of each connection, oldest first. */
  readonly authorizations: (string | undefined)[] = [];
  private listener: EventStreamListener | null = null;

  get isConnected(): boolean {
    return this.listener !== null;
  }

  connect(
    _url: string,
    headers: Record<string, string>,
    listener: EventStreamListener,
  ): () => void {
    this.authorizations.push(headers.Authorization);
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  emitEvent(event: Schema<'StreamEvent'>): void {
    this.listener?.onMessage(JSON.stringify(event));
  }

  failConnection(status: number): void {
    const { listener } = this;
    this.listener = null;
    listener?.onFailure(status);
  }
}
