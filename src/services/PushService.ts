export interface PushMessage {
  /** Stable, so that scheduling a message again replaces it. */
  id: string;
  title: string;
  body: string;
  challengeId: string;
}

export interface ScheduledPushMessage extends PushMessage {
  deliverAt: Date;
}

/** Notifications that the operating system shows, even with the app closed. */
export interface PushService {
  /** Requests permission. Resolves to a token, or to `null` if refused. */
  register(): Promise<string | null>;
  /** Reads the current permission without showing a dialog. */
  isPermitted(): Promise<boolean>;
  /** Calls `listener` for each message opened. Returns an unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Makes `messages` the complete set of future notifications. */
  replaceSchedule(messages: readonly ScheduledPushMessage[]): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  clearMessages(): Promise<void>;
  openSettings(): Promise<void>;
}
