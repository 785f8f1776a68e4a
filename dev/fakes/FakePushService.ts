import type {
  PushMessage,
  PushService,
  ScheduledPushMessage,
} from '../../src/services/PushService';

/** Records registrations and the schedule, and emits messages on demand. */
export class FakePushService implements PushService {
  /** Whether the system allows notifications. */
  hasPermission = true;
  registrationCount = 0;
  settingsOpenCount = 0;
  scheduledMessages: readonly ScheduledPushMessage[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string | null> {
    this.registrationCount += 1;
    return this.hasPermission ? 'fake-push-token' : null;
  }

  async isPermitted(): Promise<boolean> {
    return this.hasPermission;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Acts as the member opening a notification. */
  emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }

  async replaceSchedule(
    messages: readonly ScheduledPushMessage[],
  ): Promise<void> {
    this.scheduledMessages = messages;
  }

  async clearMessages(): Promise<void> {
    this.scheduledMessages = [];
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
