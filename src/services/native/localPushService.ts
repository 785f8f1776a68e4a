import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import type {
  PushMessage,
  PushService,
  ScheduledPushMessage,
} from '../PushService';

const CHANNEL_ID = 'reminders';
/** iOS keeps at most this many pending notifications per app. */
const MAX_SCHEDULED_COUNT = 64;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function isPermitted(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

function parseMessage(notification?: Notification): PushMessage | null {
  const challengeId = notification?.data?.challengeId;
  if (!notification?.id || typeof challengeId !== 'string') {
    return null;
  }
  const { id, title = '', body = '' } = notification;
  return { id, title, body, challengeId };
}

async function scheduleMessage(message: ScheduledPushMessage): Promise<void> {
  const { id, title, body, challengeId, deliverAt } = message;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { challengeId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: deliverAt.getTime(),
      // An inexact alarm needs no special permission on Android.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Keeps reminders in the operating system's schedule. Call this once, from the
 * entry point: the library needs its background handler before React mounts.
 */
export function createLocalPushService(
  getInstallationId: () => Promise<string>,
): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  /** A message that was opened before any listener subscribed. */
  let bufferedMessage: PushMessage | null = null;

  function emitMessage(message: PushMessage | null): void {
    if (message) {
      bufferedMessage = listeners.size === 0 ? message : null;
      listeners.forEach(listener => listener(message));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitMessage(parseMessage(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      // On Android a request pauses the app even when it shows no dialog, and
      // resuming the app registers again.
      const hasPermission =
        (await isPermitted()) ||
        isAuthorized(await notifee.requestPermission());
      return hasPermission ? getInstallationId() : null;
    },

    isPermitted,

    onMessage(listener) {
      listeners.add(listener);
      if (bufferedMessage) {
        emitMessage(bufferedMessage);
      } else if (Platform.OS === 'android') {
        // iOS reports the launching notification as a foreground event.
        void notifee
          .getInitialNotification()
          .then(initial => emitMessage(parseMessage(initial?.notification)));
      }
      return () => listeners.delete(listener);
    },

    async replaceSchedule(messages) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('notifications:channelName'),
      });
      const now = Date.now();
      const futureMessages = messages
        .filter(message => message.deliverAt.getTime() > now)
        .sort((a, b) => a.deliverAt.getTime() - b.deliverAt.getTime())
        .slice(0, MAX_SCHEDULED_COUNT);

      for (const scheduled of await notifee.getTriggerNotifications()) {
        const { notification, trigger } = scheduled;
        // An inexact alarm can fire minutes late, after the server has stopped
        // listing its reminder, so an alarm that is already due is kept.
        const isDue =
          trigger.type === TriggerType.TIMESTAMP &&
          Number(trigger.timestamp) <= now;
        const isListed = futureMessages.some(
          ({ id }) => id === notification.id,
        );
        if (notification.id && !isDue && !isListed) {
          await notifee.cancelTriggerNotification(notification.id);
        }
      }
      for (const message of futureMessages) {
        await scheduleMessage(message);
      }
    },

    async clearMessages() {
      await notifee.cancelAllNotifications();
    },

    async openSettings() {
      await (Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings());
    },
  };
}
