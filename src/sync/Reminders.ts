import { hasStatus } from '../api/ApiError';
import { fetchMe, updateMe } from '../api/me';
import { fetchReminders, type Reminder } from '../api/notifications';
import { queryKeys } from '../api/queryKeys';
import { i18n } from '../i18n';
import { SerialExecutor } from '../lib/SerialExecutor';
import type { StoredDocument } from '../lib/StoredDocument';
import type { ScheduledPushMessage } from '../services/PushService';
import type { AccountScope } from './AccountScope';

/** Exists once the account has registered on this phone, or has refused to. */
interface Registration {
  /** The last token that this phone was given. */
  token: string | null;
}

function createMessage(reminder: Reminder): ScheduledPushMessage {
  const { id, kind, challengeId, challengeTitle, deliverAt } = reminder;
  return {
    id,
    challengeId,
    title: i18n.t(`notifications:kind.${kind}.title`),
    body: i18n.t(`notifications:kind.${kind}.body`, { challengeTitle }),
    deliverAt: new Date(deliverAt),
  };
}

/** Keeps the server's push token and the phone's schedule of reminders current. */
export class Reminders {
  private readonly storedRegistration: StoredDocument<Registration>;
  private readonly refreshes = new SerialExecutor();
  /** Keeps a refresh from scheduling after `clear`, which never waits for the network. */
  private readonly scheduleWrites = new SerialExecutor();

  constructor(private readonly scope: AccountScope) {
    this.storedRegistration = scope.createDocument('pushRegistration', 1);
  }

  /** Requests permission, and resolves to whether it was given. */
  async requestPermission(): Promise<boolean> {
    const token = await this.register();
    await this.refresh();
    return token !== null;
  }

  /** Requests permission once per account. */
  async requestPermissionOnce(): Promise<void> {
    if (!(await this.storedRegistration.read())) {
      await this.requestPermission();
    }
  }

  /** Shows no dialog. After a failure the previous schedule is kept. */
  refresh(): Promise<void> {
    return this.refreshes
      .run(async () => this.replaceSchedule(await this.listReminders()))
      .catch(() => undefined);
  }

  clear(): Promise<void> {
    return this.scheduleWrites.run(() =>
      this.scope.services.pushService.clearMessages(),
    );
  }

  private async listReminders(): Promise<Reminder[]> {
    const { api, services, signal } = this.scope;
    const isPermitted = await services.pushService.isPermitted();
    const token = isPermitted ? await this.register() : null;
    try {
      await this.sendToken(token);
      return token ? await fetchReminders(api, signal) : [];
    } catch (error) {
      // The account is no longer a member.
      if (hasStatus(error, 403)) {
        return [];
      }
      throw error;
    }
  }

  private replaceSchedule(reminders: Reminder[]): Promise<void> {
    const { pushService } = this.scope.services;
    return this.scheduleWrites.run(async () => {
      if (!this.scope.isClosed) {
        await pushService.replaceSchedule(reminders.map(createMessage));
      }
    });
  }

  private async register(): Promise<string | null> {
    const token = await this.scope.services.pushService.register();
    const previous = await this.storedRegistration.read();
    await this.storedRegistration.write({
      token: token ?? previous?.token ?? null,
    });
    return token;
  }

  private async sendToken(token: string | null): Promise<void> {
    const { api, isClosed, queryClient, signal } = this.scope;
    if (isClosed) {
      return;
    }
    const { member } = await queryClient.fetchQuery({
      queryKey: queryKeys.me,
      queryFn: () => fetchMe(api),
    });
    const serverToken = member?.pushToken ?? null;
    const isOwnToken =
      serverToken === (await this.storedRegistration.read())?.token;
    // A phone without permission withdraws its own token, not another phone's.
    if (member && token !== serverToken && (token !== null || isOwnToken)) {
      queryClient.setQueryData(
        queryKeys.me,
        await updateMe(api, { pushToken: token }, signal),
      );
    }
  }
}
