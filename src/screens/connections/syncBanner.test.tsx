import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, restartApp, type TestApp } from '../../../test/renderApp';
import { createProblem } from '../../../test/server/Router';
import { getToday } from '../../lib/dates';

const TITLE = 'New Year Steps';

async function openHome() {
  const app = await renderApp({
    prepare: ({ server }) => {
      server.challenges.addJoined({ title: TITLE, kind: 'steps' });
      server.sync.windows = [
        {
          challengeId: 'challenge-1',
          kind: 'steps',
          from: getToday(),
          to: getToday(),
        },
      ];
    },
  });
  await screen.findByText(TITLE);
  return app;
}

async function openConnectedHome() {
  const app = await openHome();
  await act(() => app.runtime.sync.account!.activity.connectHealthStore());
  await screen.findByText('Synced just now');
  return app;
}

function setOnline({ server, services }: TestApp, isOnline: boolean) {
  server.isReachable = isOnline;
  act(() => services.connectivity.setOnline(isOnline));
}

function logSteps({ runtime }: TestApp) {
  const draft = {
    challengeId: 'challenge-1',
    challengeTitle: TITLE,
    date: getToday(),
    value: 5000,
  };
  return act(() => runtime.sync.account!.entryQueue.submit(draft));
}

test('shows a sync in progress', async () => {
  const app = await openConnectedHome();
  app.server.route('get', '/sync/windows', () => new Promise(() => {}));

  // `app.press` would wait for the sync, which never ends here.
  fireEvent.press(await screen.findByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText('Syncing Health Connect…')).toBeOnTheScreen();
});

test('shows a failed sync until a retry succeeds', async () => {
  const app = await openConnectedHome();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app.services.healthSource.isLocked = true;
  await app.press('Sync now');
  await screen.findByText('Couldn’t read Health Connect. Nothing was lost.');

  app.services.healthSource.isLocked = false;
  await app.press('Retry');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('counts the entries that wait while offline', async () => {
  const app = await openHome();
  setOnline(app, false);

  await logSteps(app);

  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

test('clears the Pending badge when the connection returns', async () => {
  const app = await openHome();
  setOnline(app, false);
  await logSteps(app);
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  setOnline(app, true);

  await waitFor(() =>
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen(),
  );
});

async function openHomeWithRefusal() {
  const app = await openHome();
  setOnline(app, false);
  await logSteps(app);
  app.server.route('put', '/entries', () => {
    throw createProblem(409, 'standingsFinal', {
      detail: 'The standings are final.',
    });
  });
  setOnline(app, true);
  return app;
}

test('explains why a queued entry was refused', async () => {
  await openHomeWithRefusal();

  expect(
    await screen.findByText(
      /5,000 .* wasn’t saved to New Year Steps. The standings are final./,
    ),
  ).toBeOnTheScreen();
});

test('removes a refusal that is dismissed', async () => {
  const app = await openHomeWithRefusal();
  await screen.findByText(/wasn’t saved/);

  await app.press('Dismiss');

  expect(screen.queryByText(/wasn’t saved/)).not.toBeOnTheScreen();
});

test('shows the cached Home with its time after a cold start without network', async () => {
  const app = await openHome();
  setOnline(app, false);
  await waitFor(() =>
    expect([...app.services.storage.items.values()].join()).toContain(TITLE),
  );

  await restartApp(app);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. Showing .* today/)).toBeOnTheScreen();
});
