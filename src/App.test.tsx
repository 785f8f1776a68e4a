import { screen, waitFor } from '@testing-library/react-native';
import { suppressConsole } from '../test/console';
import { setLaunchUrl } from '../test/links';
import { renderApp } from '../test/renderApp';
import { createProblem } from '../test/server/Router';

test('a server that requires a newer app causes the update screen', async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.addGuard(() => {
        throw createProblem(426, 'updateRequired');
      }),
  });

  expect(await screen.findByText('Time for an update')).toBeVisible();
});

test('an account that failed to load can be retried', async () => {
  const app = await renderApp({
    prepare: ({ server }) => (server.isReachable = false),
  });
  app.server.isReachable = true;

  await app.press('Retry');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a screen that fails to render offers a recovery action', async () => {
  suppressConsole('error');
  const app = await renderApp();
  app.server.route('get', '/me/achievements', () => ({}) as never);

  await app.press('Profile', 'tab');
  await app.press('Back to the start');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('recovery does not reopen a launch link whose screen fails to render', async () => {
  suppressConsole('error');
  setLaunchUrl('tallywell://challenge/challenge-1');
  const app = await renderApp({
    prepare: ({ server }) =>
      server.route('get', '/challenges/{id}', () => ({}) as never),
  });

  await app.press('Back to the start');

  expect(await screen.findByText(/No challenges yet/)).toBeVisible();
  expect(
    app.server.findRequests('get', '/challenges/challenge-1'),
  ).toHaveLength(1);
});

test('a removed member is taken to Welcome', async () => {
  const app = await renderApp();
  app.server.accounts.endMembership();
  app.server.route('get', '/challenges', () => {
    throw createProblem(403, 'membershipRequired');
  });

  await app.press('Browse', 'tab');

  expect(await screen.findByText('Join your colleagues')).toBeVisible();
});

test('the member’s time zone follows the phone’s', async () => {
  const { server } = await renderApp({
    prepare: ({ services }) =>
      (services.locale.getTimeZone = () => 'Asia/Tokyo'),
  });

  await waitFor(() =>
    expect(server.accounts.me.member?.timeZone).toBe('Asia/Tokyo'),
  );
});
