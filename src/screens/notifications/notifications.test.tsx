import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import type { Notification } from '../../api/notifications';

const CHALLENGE_FIELDS = {
  challengeId: 'challenge-1',
  challengeTitle: 'Winter Wheels',
};

async function openInbox(notification?: Partial<Notification>) {
  const app = await renderApp({
    prepare: ({ server }) => {
      server.challenges.add({ title: CHALLENGE_FIELDS.challengeTitle });
      if (notification) {
        server.notifications.add(notification);
      }
    },
  });
  await app.press(/^Inbox/);
  return app;
}

async function openSettings({ hasPermission = true } = {}) {
  const app = await renderApp({
    prepare: ({ server, services }) => {
      services.pushService.hasPermission = hasPermission;
      server.notifications.addReminder();
    },
  });
  await app.press(/^Inbox/);
  await app.press('Notification settings');
  return app;
}

describe('the inbox', () => {
  test('is announced on Home with its unread count', async () => {
    await renderApp({
      prepare: ({ server }) => (server.home.unreadNotificationCount = 2),
    });

    expect(
      await screen.findByRole('button', { name: 'Inbox, 2 unread' }),
    ).toBeOnTheScreen();
  });

  test('shows an empty state', async () => {
    await openInbox();

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('marks its items as read', async () => {
    const { server } = await openInbox(CHALLENGE_FIELDS);

    await waitFor(() => expect(server.notifications.countUnread()).toBe(0));
  });

  test('still shows which items were new after marking them', async () => {
    const { server } = await openInbox(CHALLENGE_FIELDS);

    await waitFor(() => expect(server.notifications.countUnread()).toBe(0));

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('names the sender of a cheer', async () => {
    await openInbox({
      kind: 'cheer',
      cheer: { senderAlias: 'CalmOwl', senderAvatar: 'owl', reaction: 'fire' },
    });

    expect(await screen.findByText('CalmOwl cheered you on')).toBeOnTheScreen();
  });

  test('shows a notification that arrives while it is open', async () => {
    const { server, services } = await openInbox();
    await screen.findByText('You’re all caught up');

    server.notifications.add({ ...CHALLENGE_FIELDS, kind: 'threeDaysLeft' });
    services.eventStreamTransport.emitEvent({ type: 'inbox' });

    expect(await screen.findByText('3 days left')).toBeOnTheScreen();
  });

  test('opens the challenge of a reminder', async () => {
    const app = await openInbox(CHALLENGE_FIELDS);

    await app.press(/Challenge starts tomorrow/);

    expect(
      await screen.findByRole('heading', { name: 'Winter Wheels' }),
    ).toBeOnTheScreen();
  });
});

test('a tapped system notification opens its challenge', async () => {
  const { services } = await renderApp({
    prepare: ({ server }) => server.challenges.add({ title: 'Winter Wheels' }),
  });

  act(() =>
    services.pushService.emitMessage({
      id: 'reminder-1',
      title: '',
      body: '',
      challengeId: 'challenge-1',
    }),
  );

  expect(
    await screen.findByRole('heading', { name: 'Winter Wheels' }),
  ).toBeOnTheScreen();
});

describe('the settings', () => {
  test('remove a reminder from the schedule when it is turned off', async () => {
    const app = await openSettings();
    const { pushService } = app.services;
    await waitFor(() => expect(pushService.scheduledMessages).toHaveLength(1));

    await app.press('3 days left', 'switch');

    await waitFor(() => expect(pushService.scheduledMessages).toEqual([]));
  });

  test('restore a switch whose change was not saved', async () => {
    const app = await openSettings();
    app.server.isReachable = false;

    await app.press('3 days left', 'switch');

    expect(await screen.findByText(/Can’t reach Tallywell/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: '3 days left', checked: true }),
    ).toBeOnTheScreen();
  });

  test("lead to the system's settings when permission stays refused", async () => {
    const app = await openSettings({ hasPermission: false });

    await app.press('Allow notifications');

    await waitFor(() =>
      expect(app.services.pushService.settingsOpenCount).toBe(1),
    );
  });
});
