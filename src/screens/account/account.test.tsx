import { act, screen, waitFor } from '@testing-library/react-native';
import { enterEmailCode } from '../../../test/emailCode';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { EMAIL_CODE, TEST_PASSWORD } from '../../../test/server/accounts';
import { createProblem } from '../../../test/server/Router';
import { STRAVA_AUTHORIZATION } from '../../../test/server/sync';
import { queryKeys } from '../../api/queryKeys';

const HIDE_ME = 'Hide me from individual leaderboards';

async function openAccount({ hasPassword = true } = {}) {
  const app = await renderApp({
    prepare: ({ server }) => (server.accounts.me.hasPassword = hasPassword),
  });
  await app.press('Profile', 'tab');
  await app.press('Privacy and account');
  return app;
}

async function changePassword(currentPassword: string) {
  const app = await openAccount();
  await app.press('Change password');
  await app.fill('Current password', currentPassword);
  await app.fill('New password', 'lantern otter meadow');
  await app.press('Save password');
  return app;
}

async function deleteAccount(app: TestApp) {
  await app.press('Delete account');
  await app.press('Delete my account');
  await app.press('Delete for good');
}

test('the member can hide from leaderboards', async () => {
  const app = await openAccount();

  await app.press(HIDE_ME, 'switch');

  await waitFor(() =>
    expect(app.server.accounts.me.member?.isHidden).toBe(true),
  );
});

test('hiding invalidates the cached leaderboards', async () => {
  const app = await openAccount();
  const { queryClient } = app.runtime;
  const queryKey = queryKeys.leaderboard('challenge-1');
  queryClient.setQueryData(queryKey, 'data');

  await app.press(HIDE_ME, 'switch');

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true),
  );
});

test('the switch reverts when saving fails', async () => {
  const app = await openAccount();
  app.server.isReachable = false;

  await app.press(HIDE_ME, 'switch');

  await screen.findByText(/Can’t reach/);
  expect(screen.getByRole('switch', { name: HIDE_ME })).not.toBeChecked();
});

test('the password changes when the current one is correct', async () => {
  const app = await changePassword(TEST_PASSWORD);

  await screen.findByText('Password saved');
  expect(app.server.accounts.password).toBe('lantern otter meadow');
});

test('a wrong current password is explained', async () => {
  await changePassword('not the password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That password is wrong.',
  );
});

test('a first password needs an e-mailed code', async () => {
  const app = await openAccount({ hasPassword: false });

  await app.press('Set a password');
  await app.press('Send code');
  await enterEmailCode(EMAIL_CODE);
  await app.fill('New password', 'lantern otter meadow');
  await app.press('Save password');

  await screen.findByText('Password saved');
  expect(app.server.accounts.me.hasPassword).toBe(true);
});

test('a new address shows once its code is entered', async () => {
  const app = await openAccount();

  await app.press(/^E-mail address/);
  await app.fill('New e-mail address', 'new@example.com');
  await app.press('Send code');
  await enterEmailCode(EMAIL_CODE);

  expect(
    await screen.findByRole('button', { name: /new@example.com/ }),
  ).toBeVisible();
});

test('leaving the organization leads to Welcome', async () => {
  const app = await openAccount();

  await app.press('Leave organization');
  await app.press('Leave');

  expect(await screen.findByText('Join your colleagues')).toBeVisible();
});

test('deleting the account leaves no session on the phone', async () => {
  const app = await openAccount();

  await deleteAccount(app);

  await screen.findByText('Your account has been deleted');
  expect(app.services.secureStorage.items.size).toBe(0);
});

test('deleting the account removes its data even if the session ends first', async () => {
  const app = await openAccount();
  const { runtime, server, services } = app;
  await act(() =>
    runtime.sync.account!.activity.connectStrava(STRAVA_AUTHORIZATION),
  );
  server.route('delete', '/me', async () => {
    server.accounts.revokeSession();
    await runtime.queryClient.refetchQueries({ queryKey: queryKeys.me });
  });

  await deleteAccount(app);

  await screen.findByText('Your account has been deleted');
  expect(services.secureStorage.items.size).toBe(0);
});

test('deleting the account sends the Strava token for revocation', async () => {
  const app = await openAccount();
  await act(() =>
    app.runtime.sync.account!.activity.connectStrava(STRAVA_AUTHORIZATION),
  );

  await deleteAccount(app);

  await waitFor(() =>
    expect(app.server.findRequests('delete', '/me')).toMatchObject([
      { body: { stravaRefreshToken: 'strava-refresh-1' } },
    ]),
  );
});

test('a refused deletion shows the reason', async () => {
  const app = await openAccount();
  app.server.route('delete', '/me', () => {
    throw createProblem(409, 'lastHrAdmin', {
      detail: 'Hand the role over first.',
    });
  });

  await deleteAccount(app);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Hand the role over first.',
  );
});
