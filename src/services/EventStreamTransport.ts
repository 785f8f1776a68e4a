export interface EventStreamListener {
  onMessage(data: string): void;
  /** The connection is closed. `status` is 0 when no response arrived. */
  onFailure(status: number): void;
}

/** A server-sent events connection. It reopens a stream that the server ends. */
export interface EventStreamTransport {
  /** Returns a function that closes the connection. */
  connect(
    url: string,
    headers: Record<string, string>,
    listener: EventStreamListener,
  ): () => void;
}
