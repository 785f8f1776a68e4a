import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../../test/renderApp';
import { queryKeys } from '../api/queryKeys';

async function endMembership({ runtime, server }: TestApp) {
  Object.assign(server.accounts.me, { member: null, organization: null });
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

  test('revokes the Strava grant', async () => {
    const app = await renderApp();
    await act(() =>
      app.runtime.sync.account!.activity.connectStrava({
        code: 'code',
        scope: 'activity:read',
        state: 'state',
      }),
    );

    await endMembership(app);

    await waitFor(() => expect(app.server.sync.stravaTokens).toBeNull());
  });

  test('cancels the scheduled reminders', async () => {
    const app = await renderApp({
      prepare: ({ server }) =>
        server.notifications.reminders.push({
          id: 'reminder-1',
          kind: 'threeDaysLeft',
          challengeId: 'challenge-1',
          challengeTitle: 'Winter Wheels',
          deliverAt: '2099-01-29T09:00:00Z',
        }),
    });
    const { pushService } = app.services;
    await waitFor(() => expect(pushService.scheduledMessages).toHaveLength(1));

    await endMembership(app);

    expect(pushService.scheduledMessages).toEqual([]);
  });
});
