import { createProblem } from '../../test/server/Router';
import { STRAVA_AUTHORIZATION } from '../../test/server/sync';
import { startAccount, type TestAccount } from '../../test/startAccount';

async function connectStrava() {
  const account = await startAccount();
  const { server, sync } = account;
  server.sync.addWindow('running');
  await sync.activity.connectStrava(STRAVA_AUTHORIZATION);
  await sync.activity.sync('requested');
  server.requests.length = 0;
  return account;
}

function getConnection({ store }: TestAccount) {
  return store.getState().connections.byProvider.strava;
}

function listStravaRequests({ server }: TestAccount) {
  return server.requests
    .filter(({ method }) => method === 'post')
    .map(({ url }) => url);
}

test('keeps the refresh token in secure storage only', async () => {
  const { services } = await connectStrava();

  expect(services.secureStorage.joinValues()).toContain('strava-refresh-1');
  expect(services.storage.joinValues()).not.toContain('strava-refresh');
});

test('refreshes once when the access token is refused', async () => {
  const account = await connectStrava();
  account.server.sync.expireStravaAccessToken();

  await account.sync.activity.sync('requested');

  expect(listStravaRequests(account)).toEqual([
    '/sync',
    '/strava/refresh',
    '/sync',
  ]);
  expect(getConnection(account)).toMatchObject({
    status: 'connected',
    failure: null,
  });
});

test('saves a new refresh token before using its access token', async () => {
  const { server, services, sync } = await connectStrava();
  server.sync.expireStravaAccessToken();
  let storedAtLastSync = '';
  server.addGuard(({ url }) => {
    if (url === '/sync') {
      storedAtLastSync = services.secureStorage.joinValues();
    }
  });

  await sync.activity.sync('requested');

  expect(storedAtLastSync).toContain('strava-refresh-2');
});

test('sets the connection to error when the grant is revoked', async () => {
  const account = await connectStrava();
  account.server.sync.stravaTokens = null;

  await account.sync.activity.sync('requested');

  expect(getConnection(account).status).toBe('error');
});

test.each([
  [429, 'stravaRateLimited'],
  [503, 'stravaUnavailable'],
])('stays connected after status %i', async (status, code) => {
  const account = await connectStrava();
  account.server.route('post', '/sync', () => {
    throw createProblem(status, code);
  });

  await account.sync.activity.sync('requested');

  expect(getConnection(account)).toMatchObject({
    status: 'connected',
    failure: code,
  });
});

test('skips an automatic sync that follows a recent one', async () => {
  const account = await connectStrava();

  await account.sync.activity.sync('automatic');

  expect(listStravaRequests(account)).toEqual([]);
});

test('does not call Strava without a running or cycling challenge', async () => {
  const account = await connectStrava();
  account.server.sync.windows = [];

  await account.sync.activity.sync('requested');

  expect(listStravaRequests(account)).toEqual([]);
});

test('revokes the grant on disconnecting', async () => {
  const { server, sync } = await connectStrava();

  await sync.activity.disconnectStrava();

  expect(server.findRequests('post', '/strava/disconnect')).toMatchObject([
    { body: { refreshToken: 'strava-refresh-1' } },
  ]);
});

test('removes the tokens on disconnecting', async () => {
  const { services, sync } = await connectStrava();

  await sync.activity.disconnectStrava();

  expect(services.secureStorage.joinValues()).not.toContain('strava-refresh');
});

test('keeps the tokens when revoking fails', async () => {
  const { server, services, sync } = await connectStrava();
  server.isReachable = false;

  await expect(sync.activity.disconnectStrava()).rejects.toThrow();

  expect(services.secureStorage.joinValues()).toContain('strava-refresh-1');
});

describe('discarding the grant', () => {
  test('removes the tokens', async () => {
    const { services, sync } = await connectStrava();

    await sync.activity.discardStravaGrant();

    expect(services.secureStorage.joinValues()).not.toContain('strava-refresh');
  });

  test('resets the connection', async () => {
    const account = await connectStrava();

    await account.sync.activity.discardStravaGrant();

    expect(getConnection(account).status).toBe('disconnected');
  });

  test('removes the tokens when the server refuses the request', async () => {
    const { server, services, sync } = await connectStrava();
    server.route('post', '/strava/disconnect', () => {
      throw createProblem(403, 'forbidden');
    });

    await sync.activity.discardStravaGrant();

    expect(services.secureStorage.joinValues()).not.toContain('strava-refresh');
  });

  test('can be retried after an outage', async () => {
    const { server, sync } = await connectStrava();
    server.isReachable = false;
    await expect(sync.activity.discardStravaGrant()).rejects.toThrow();
    server.isReachable = true;

    await sync.activity.discardStravaGrant();

    expect(server.sync.stravaTokens).toBeNull();
  });

  test('sends no request without tokens', async () => {
    const account = await startAccount();

    await account.sync.activity.discardStravaGrant();

    expect(listStravaRequests(account)).toEqual([]);
  });
});
