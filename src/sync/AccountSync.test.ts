import {
  createTestEnvironment,
  createTestRuntime,
} from '../../test/createTestRuntime';
import { startAccount, type TestAccount } from '../../test/startAccount';
import { ApiError } from '../api/ApiError';
import { getToday } from '../lib/dates';

const SAVE_DELAY_MS = 1_000;

async function restartAfterSave(account: TestAccount) {
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return startAccount(account);
}

async function failRefetch(
  { queryClient }: TestAccount,
  status: number | null,
) {
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new ApiError(status)),
    staleTime: 0,
  });
}

async function startWithSteps() {
  const account = await startAccount();
  const { server, services, sync } = account;
  server.sync.windows = [
    {
      challengeId: 'challenge-1',
      kind: 'steps',
      from: getToday(),
      to: getToday(),
    },
  ];
  await sync.activity.connectHealthStore();
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  services.healthSource.setSteps(getToday(), 7000);
  return account;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('the stored cache', () => {
  test('restores data with the time at which it was fetched', async () => {
    const account = await startAccount();
    const fetchedAt = Date.now();
    account.queryClient.setQueryData(['home'], 'data');

    const { queryClient } = await restartAfterSave(account);

    expect(queryClient.getQueryState(['home'])).toMatchObject({
      data: 'data',
      dataUpdatedAt: fetchedAt,
    });
  });

  test.each([
    ['keeps', null, 'data'],
    ['drops', 404, undefined],
  ])(
    '%s data whose refetch failed with status %s',
    async (_, status, expected) => {
      const account = await startAccount();
      account.queryClient.setQueryData(['home'], 'data');
      await failRefetch(account, status);

      const { queryClient } = await restartAfterSave(account);

      expect(queryClient.getQueryData(['home'])).toBe(expected);
    },
  );

  test('keeps the first page of a list', async () => {
    const account = await startAccount();
    account.queryClient.setQueryData(['inbox'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    const { queryClient } = await restartAfterSave(account);

    expect(queryClient.getQueryData(['inbox'])).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  test('drops the oldest data above its size limit', async () => {
    const account = await startAccount();
    const data = 'x'.repeat(400_000);
    account.queryClient.setQueryData(['older'], data);
    await jest.advanceTimersByTimeAsync(1);
    account.queryClient.setQueryData(['newer'], data);

    const { queryClient } = await restartAfterSave(account);

    const queries = queryClient.getQueryCache().getAll();
    expect(queries.map(query => query.queryKey)).toEqual([['newer']]);
  });

  test('is replaced when it cannot be read', async () => {
    const environment = createTestEnvironment();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest
      .spyOn(environment.services.storage, 'getItem')
      .mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
    const account = await startAccount(environment);
    account.queryClient.setQueryData(['home'], 'data');

    const { queryClient } = await restartAfterSave(account);

    expect(queryClient.getQueryData(['home'])).toBe('data');
  });

  test('is not shown to another account', async () => {
    const account = await startAccount();
    account.queryClient.setQueryData(['home'], 'data');
    account.server.accounts.me.accountId = 'account-2';

    const { queryClient } = await restartAfterSave(account);

    expect(queryClient.getQueryData(['home'])).toBeUndefined();
  });

  test('survives the expiry of the session', async () => {
    const account = await startAccount();
    account.queryClient.setQueryData(['home'], 'data');
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    account.server.accounts.revokeSession();
    await account.sync.syncAll();
    expect(account.store.getState().session.hasExpired).toBe(true);

    const { queryClient } = await restartAfterSave(account);

    expect(queryClient.getQueryData(['home'])).toBe('data');
  });
});

test('background fetch uploads new activity', async () => {
  const { server, services } = await startWithSteps();

  await services.backgroundScheduler.task?.();

  expect(server.findRequests('post', '/sync')).toHaveLength(1);
});

test('the headless task restores the session and uploads new activity', async () => {
  const account = await startWithSteps();

  await createTestRuntime(account).sync.syncHeadless();

  expect(account.server.findRequests('post', '/sync')).toHaveLength(1);
});

test("sign-out leaves none of the account's data on the phone", async () => {
  const { server, services, session, sync } = await startWithSteps();
  await sync.activity.connectStrava({
    code: 'code',
    scope: 'activity:read',
    state: 'state',
  });
  server.isReachable = false;
  await sync.entryQueue.submit({
    challengeId: 'challenge-1',
    challengeTitle: 'Steps',
    date: getToday(),
    value: 1,
  });

  await session.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([
    ...services.storage.items.keys(),
    ...services.secureStorage.items.keys(),
  ]).toEqual(['installationId']);
});
