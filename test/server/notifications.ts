import type { Notification, Reminder } from '../../src/api/notifications';
import type { Accounts } from './accounts';
import type { Router } from './Router';

export class Notifications {
  readonly reminders: Reminder[] = [];
  readonly inbox: Notification[] = [];

  add(fields: Partial<Notification>): void {
    this.inbox.unshift({
      id: `notification-${this.inbox.length + 1}`,
      kind: 'startsTomorrow',
      challengeId: null,
      challengeTitle: null,
      cheer: null,
      isRead: false,
      createdAt: new Date().toISOString(),
      ...fields,
    });
  }

  addReminder(): Reminder {
    const reminder: Reminder = {
      id: `reminder-${this.reminders.length + 1}`,
      kind: 'threeDaysLeft',
      challengeId: 'challenge-1',
      challengeTitle: 'Winter Wheels',
      deliverAt: '2099-01-29T09:00:00Z',
    };
    this.reminders.push(reminder);
    return reminder;
  }

  countUnread(): number {
    return this.inbox.filter(notification => !notification.isRead).length;
  }
}

export function registerNotificationRoutes(
  router: Router,
  accounts: Accounts,
): Notifications {
  const notifications = new Notifications();

  router.route('get', '/reminders', () => {
    const { member } = accounts.me;
    const isEnabled = ({ kind }: Reminder): boolean | undefined =>
      kind === 'startsTomorrow'
        ? member?.startReminderEnabled
        : member?.endReminderEnabled;
    return {
      items: member?.pushToken ? notifications.reminders.filter(isEnabled) : [],
    };
  });
  router.route('get', '/notifications', () => ({
    items: notifications.inbox,
    nextCursor: null,
    unreadCount: notifications.countUnread(),
  }));
  router.route('post', '/notifications/read', () => {
    for (const notification of notifications.inbox) {
      notification.isRead = true;
    }
  });
  return notifications;
}
