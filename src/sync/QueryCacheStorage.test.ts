import { suppressConsole } from '../../test/console';
import { createTestEnvironment } from '../../test/createTestRuntime';
import { startAccount, type TestAccount } from '../../test/startAccount';
import { ApiError } from '../api/ApiError';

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

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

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

test('replaces a stored cache that cannot be read', async () => {
  const environment = createTestEnvironment();
  suppressConsole('warn');
  jest
    .spyOn(environment.services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  const account = await startAccount(environment);
  account.queryClient.setQueryData(['home'], 'data');

  const { queryClient } = await restartAfterSave(account);

  expect(queryClient.getQueryData(['home'])).toBe('data');
});

test('restores nothing for another account', async () => {
  const account = await startAccount();
  account.queryClient.setQueryData(['home'], 'data');
  account.server.accounts.me.accountId = 'account-2';

  const { queryClient } = await restartAfterSave(account);

  expect(queryClient.getQueryData(['home'])).toBeUndefined();
});

test('keeps the data after the session expires', async () => {
  const account = await startAccount();
  account.queryClient.setQueryData(['home'], 'data');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  account.server.accounts.revokeSession();
  await account.sync.syncAll();
  expect(account.store.getState().session.hasExpired).toBe(true);

  const { queryClient } = await restartAfterSave(account);

  expect(queryClient.getQueryData(['home'])).toBe('data');
});
