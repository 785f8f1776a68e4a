import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { suppressConsole } from '../../../test/console';
import { renderApp, restartApp, type TestApp } from '../../../test/renderApp';
import { createEntryDraft } from '../../../test/server/challengeFixtures';
import { createProblem } from '../../../test/server/Router';
import type { EntryDraft } from '../../store/entryQueueSlice';

const TITLE = 'New Year Steps';

async function openHome() {
  const app = await renderApp({
    prepare: ({ server }) => {
      server.challenges.addJoined({ title: TITLE, kind: 'steps' });
      server.sync.addWindow('steps');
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

function logSteps({ runtime }: TestApp, fields: Partial<EntryDraft> = {}) {
  const draft = createEntryDraft({
    challengeTitle: TITLE,
    value: 5000,
    metric: 'steps',
    ...fields,
  });
  return act(() => runtime.sync.account!.entryQueue.submit(draft));
}

async function openHomeWithRefusal(fields: Partial<EntryDraft> = {}) {
  const app = await openHome();
  app.setOnline(false);
  await logSteps(app, fields);
  app.server.route('put', '/entries', () => {
    throw createProblem(409, 'standingsFinal', {
      detail: 'The standings are final.',
    });
  });
  app.setOnline(true);
  return app;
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
  suppressConsole('warn');
  app.services.healthSource.isLocked = true;
  await app.press('Sync now');
  await screen.findByText('Couldn’t read Health Connect. Nothing was lost.');

  app.services.healthSource.isLocked = false;
  await app.press('Retry');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('counts the entries that wait while offline', async () => {
  const app = await openHome();
  app.setOnline(false);

  await logSteps(app);

  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

test('clears the Pending badge when the connection returns', async () => {
  const app = await openHome();
  app.setOnline(false);
  await logSteps(app);
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  app.setOnline(true);

  await waitFor(() =>
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen(),
  );
});

test('explains why a queued entry was refused', async () => {
  await openHomeWithRefusal();

  expect(
    await screen.findByText(
      /5,000\ssteps for .* wasn’t saved to New Year Steps. The standings are final./,
    ),
  ).toBeOnTheScreen();
});

test('explains the refusal of an entry that was stored without a metric', async () => {
  await openHomeWithRefusal({ metric: undefined });

  expect(await screen.findByText(/^Your entry of 5,000 for/)).toBeOnTheScreen();
});

test('explains why a queued removal was refused', async () => {
  await openHomeWithRefusal({ value: 0 });

  expect(
    await screen.findByText(/wasn’t removed from New Year Steps/),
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
  app.setOnline(false);
  await waitFor(() =>
    expect(app.services.storage.joinValues()).toContain(TITLE),
  );

  await restartApp(app);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. Showing .* today/)).toBeOnTheScreen();
});
