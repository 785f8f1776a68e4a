import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createLocalPushService } from './localPushService';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const HOUR_MS = 3_600_000;
const library = jest.mocked(notifee);
const message = {
  id: 'reminder-1',
  title: '3 days left',
  body: 'Finish strong!',
  challengeId: 'challenge-1',
};

function createService() {
  return createLocalPushService(async () => 'installation-1');
}

function createSettings(status: keyof typeof AuthorizationStatus) {
  return {
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings;
}

function stubScheduledNotification(id: string, offsetMs: number) {
  library.getTriggerNotifications.mockResolvedValue([
    {
      notification: { id },
      trigger: {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.now() + offsetMs,
      },
    },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getTriggerNotifications.mockResolvedValue([]);
});

test.each([
  ['AUTHORIZED', 'installation-1'],
  ['DENIED', null],
] as const)(
  'registering with status %s gives token %s',
  async (status, expected) => {
    library.getNotificationSettings.mockResolvedValue(
      createSettings('NOT_DETERMINED'),
    );
    library.requestPermission.mockResolvedValue(createSettings(status));

    expect(await createService().register()).toBe(expected);
  },
);

test('does not request a permission that it already has', async () => {
  library.getNotificationSettings.mockResolvedValue(
    createSettings('AUTHORIZED'),
  );

  await createService().register();

  expect(library.requestPermission).not.toHaveBeenCalled();
});

test('schedules future messages only', async () => {
  const deliverAt = new Date(Date.now() + HOUR_MS);

  await createService().replaceSchedule([
    { ...message, id: 'past', deliverAt: new Date(Date.now() - HOUR_MS) },
    { ...message, deliverAt },
  ]);

  expect(library.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'reminder-1', data: { challengeId: 'challenge-1' } },
      { timestamp: deliverAt.getTime() },
    ],
  ]);
});

test('cancels a future notification that is no longer listed', async () => {
  stubScheduledNotification('unlisted', HOUR_MS);

  await createService().replaceSchedule([]);

  expect(library.cancelTriggerNotification).toHaveBeenCalledWith('unlisted');
});

test('keeps a due notification that the system has not shown yet', async () => {
  stubScheduledNotification('due', -60_000);

  await createService().replaceSchedule([]);

  expect(library.cancelTriggerNotification).not.toHaveBeenCalled();
});

test('delivers a message that was opened before the listener subscribed', () => {
  const service = createService();
  const { challengeId, ...notification } = message;
  library.onForegroundEvent.mock.lastCall?.[0]({
    type: EventType.PRESS,
    detail: { notification: { ...notification, data: { challengeId } } },
  });
  const listener = jest.fn();

  service.onMessage(listener);

  expect(listener.mock.calls).toEqual([[message]]);
});
