import {
  createTestEnvironment,
  createTestRuntime,
} from '../../test/createTestRuntime';
import { createProblem } from '../../test/server/Router';
import { queryKeys } from './queryKeys';

async function startSession(lifetimeSeconds?: number) {
  const environment = createTestEnvironment();
  const runtime = createTestRuntime(environment);
  await runtime.session.start(
    environment.server.accounts.issueTokens(lifetimeSeconds),
  );
  return { ...runtime, ...environment };
}

test('a new runtime resumes the stored session', async () => {
  const environment = await startSession();
  const { api, session } = createTestRuntime(environment);

  await session.restore();

  await expect(api.get('/me')).resolves.toMatchObject({
    accountId: 'account-1',
  });
});

test('tokens stay out of the unencrypted storage', async () => {
  const { api, services } = await startSession();

  expect(services.storage.joinValues()).not.toContain(
    await api.getAccessToken(),
  );
});

test('concurrent 401 responses share one refresh', async () => {
  const { api, server } = await startSession();
  server.accounts.expireAccessTokens();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(server.findRequests('post', '/auth/refresh')).toHaveLength(1);
});

test('a token about to expire is refreshed before the request', async () => {
  const { api, server } = await startSession(5);

  await api.get('/me');

  expect(server.requests.map(request => request.url)).toEqual([
    '/auth/refresh',
    '/me',
  ]);
});

test('a refused refresh ends the session', async () => {
  const { api, server, store } = await startSession();
  server.accounts.revokeSession();

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(store.getState().session).toMatchObject({
    accountId: null,
    hasExpired: true,
  });
});

test('an outage during a refresh keeps the session', async () => {
  const { api, server, store } = await startSession(5);
  server.route('post', '/auth/refresh', () => {
    throw createProblem(503, 'unavailable');
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 503 });

  expect(store.getState().session.accountId).toBe('account-1');
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { api, server, services, session } = await startSession(5);
  server.route('post', '/auth/refresh', async () => {
    await session.signOut();
    return server.accounts.issueTokens();
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(services.secureStorage.items.has('session')).toBe(false);
});

test('a request is not repeated for a different account', async () => {
  const { api, server, session } = await startSession();
  server.route('post', '/organizations/leave', async () => {
    server.accounts.me.accountId = 'account-2';
    await session.start(server.accounts.issueTokens());
    throw createProblem(401, 'unauthorized');
  });

  await expect(api.post('/organizations/leave')).rejects.toMatchObject({
    status: 401,
  });

  expect(server.findRequests('post', '/organizations/leave')).toHaveLength(1);
});

test('a response that arrives after sign-out is not cached for the next account', async () => {
  const { queryClient, server, session } = await startSession();
  await session.signOut();
  queryClient.setQueryData(queryKeys.me, { accountId: 'account-1' });
  server.accounts.me.accountId = 'account-2';

  await session.start(server.accounts.issueTokens());

  expect(queryClient.getQueryData(queryKeys.me)).toBeUndefined();
});

test('sign-out revokes the session on the server', async () => {
  const { server, session } = await startSession();

  await session.signOut();

  expect(server.findRequests('post', '/auth/logout')).toHaveLength(1);
});

test('sign-out removes the tokens while offline', async () => {
  const { server, services, session } = await startSession();
  server.isReachable = false;

  await session.signOut();

  expect(services.secureStorage.items.has('session')).toBe(false);
});
