import { createTestRuntime } from '../../test/createTestRuntime';
import { createEntryDraft } from '../../test/server/challengeFixtures';
import { STRAVA_AUTHORIZATION } from '../../test/server/sync';
import { startAccount, type TestAccount } from '../../test/startAccount';
import { queryKeys } from '../api/queryKeys';
import { NO_CONNECTION, selectConnections } from '../store/connectionsSlice';
import { selectPendingEntries } from '../store/entryQueueSlice';

/** Starts an account with cached data, both connections, a reminder and a queued entry. */
async function startAccountWithData() {
  const account = await startAccount();
  const { queryClient, server, services, sync } = account;
  server.notifications.addReminder();
  queryClient.setQueryData(queryKeys.home, 'data');
  await sync.activity.connectHealthStore();
  await sync.activity.connectStrava(STRAVA_AUTHORIZATION);
  await sync.reminders.refresh();
  server.isReachable = false;
  await sync.entryQueue.submit(createEntryDraft());
  await jest.advanceTimersByTimeAsync(5_000);
  server.isReachable = true;
  services.fileSharing.deleteSharedFiles.mockClear();
  return account;
}

async function expireSession({ api, server }: TestAccount) {
  server.accounts.revokeSession();
  await api.get('/me').catch(() => undefined);
}

function signOut({ session }: TestAccount) {
  return session.signOut();
}

/** Signs in to the running app, which keeps its memory. */
async function signIn({ server, session }: TestAccount, accountId: string) {
  server.accounts.me.accountId = accountId;
  await session.start(server.accounts.issueTokens());
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each([
  ['a sign-out', signOut],
  ['an expiry', expireSession],
])('%s', (_name, endSession) => {
  test('deletes the shared files', async () => {
    const account = await startAccountWithData();

    await endSession(account);

    expect(account.services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
  });

  test('cancels the reminders', async () => {
    const account = await startAccountWithData();
    expect(account.services.pushService.scheduledMessages).toHaveLength(1);

    await endSession(account);

    expect(account.services.pushService.scheduledMessages).toEqual([]);
  });
});

describe.each([
  ['after a sign-out', signOut],
  ['after an expiry', expireSession],
  ['during the session', async () => undefined],
])('an account that signs in %s', (_name, endSession) => {
  async function switchAccount() {
    const account = await startAccountWithData();
    await endSession(account);
    await signIn(account, 'account-2');
    return account;
  }

  test('has no cached data', async () => {
    const { queryClient } = await switchAccount();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('has no queued entry', async () => {
    const { store } = await switchAccount();

    expect(selectPendingEntries(store.getState())).toEqual([]);
  });

  test('has no connection', async () => {
    const { store } = await switchAccount();

    expect(selectConnections(store.getState())).toEqual({
      healthStore: NO_CONNECTION,
      strava: NO_CONNECTION,
    });
  });

  test('has no Strava token', async () => {
    const { controller } = await switchAccount();

    await expect(
      controller.account!.activity.readStravaRefreshToken(),
    ).resolves.toBeUndefined();
  });

  test('has no reminder', async () => {
    const { services } = await switchAccount();

    expect(services.pushService.scheduledMessages).toEqual([]);
  });
});

test('sign-in deletes files that were shared after the last session ended', async () => {
  const account = await startAccountWithData();
  await expireSession(account);
  const { deleteSharedFiles } = account.services.fileSharing;
  deleteSharedFiles.mockClear();

  await signIn(account, 'account-2');

  expect(deleteSharedFiles).toHaveBeenCalled();
});

test('a response that arrives after another account signed in is discarded', async () => {
  const account = await startAccount();
  const { api, server } = account;
  server.route('get', '/me', async () => {
    const me = structuredClone(server.accounts.me);
    await signIn(account, 'account-2');
    return me;
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('an expired account gets its queue back after another account used the phone', async () => {
  const account = await startAccountWithData();
  await expireSession(account);
  await signIn(account, 'account-2');
  await signOut(account);

  await signIn(account, 'account-1');

  expect(selectPendingEntries(account.store.getState())).toHaveLength(1);
});

test('a restart within the session keeps the reminders', async () => {
  const account = await startAccountWithData();

  await createTestRuntime(account).session.restore();

  expect(account.services.pushService.scheduledMessages).toHaveLength(1);
});
