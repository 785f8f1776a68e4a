import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../../test/renderApp';
import { STRAVA_AUTHORIZATION } from '../../test/server/sync';
import { queryKeys } from '../api/queryKeys';

async function endMembership({ runtime, server }: TestApp) {
  server.accounts.endMembership();
  await act(() =>
    runtime.queryClient.refetchQueries({ queryKey: queryKeys.me }),
  );
  await screen.findByText('Join your colleagues');
}

describe('the end of a membership', () => {
  test("removes the organization's cached data", async () => {
    const app = await renderApp();
    const queryKey = queryKeys.leaderboard('challenge-1');
    app.runtime.queryClient.setQueryData(queryKey, 'data');

    await endMembership(app);

    expect(app.runtime.queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test('deletes the shared files', async () => {
    const app = await renderApp({ role: 'hr' });
    const { deleteSharedFiles } = app.services.fileSharing;
    deleteSharedFiles.mockClear();

    await endMembership(app);

    expect(deleteSharedFiles).toHaveBeenCalled();
  });

  test('revokes the Strava grant', async () => {
    const app = await renderApp();
    await act(() =>
      app.runtime.sync.account!.activity.connectStrava(STRAVA_AUTHORIZATION),
    );

    await endMembership(app);

    await waitFor(() => expect(app.server.sync.stravaTokens).toBeNull());
  });

  test('cancels the scheduled reminders', async () => {
    const app = await renderApp({
      prepare: ({ server }) => server.notifications.addReminder(),
    });
    const { pushService } = app.services;
    await waitFor(() => expect(pushService.scheduledMessages).toHaveLength(1));

    await endMembership(app);

    expect(pushService.scheduledMessages).toEqual([]);
  });
});
