import {
  focusManager,
  QueryObserver,
  type QueryKey,
} from '@tanstack/react-query';
import { startAccount, type TestAccount } from '../../test/startAccount';
import { queryKeys } from '../api/queryKeys';

async function startStream() {
  const account = await startAccount();
  account.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...account, transport: account.services.eventStreamTransport };
}

/** Mounts a query, as a screen does. Returns a function that counts its refetches. */
async function observeQuery(
  { queryClient }: TestAccount,
  queryKey: QueryKey,
  durationMs = 0,
) {
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(() => resolve('data'), durationMs)),
  );
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(durationMs + 1_000);
  return () => queryFn.mock.calls.length - 1;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('refetches only the challenge whose standings changed', async () => {
  const account = await startStream();
  const countNamed = await observeQuery(
    account,
    queryKeys.leaderboard('named'),
  );
  const countOther = await observeQuery(
    account,
    queryKeys.leaderboard('other'),
  );

  account.transport.emitEvent({ type: 'standings', challengeId: 'named' });
  await jest.advanceTimersByTimeAsync(500);

  expect([countNamed(), countOther()]).toEqual([1, 0]);
});

test('refetches once for a burst of events', async () => {
  const account = await startStream();
  const countRefetches = await observeQuery(
    account,
    queryKeys.leaderboard('named'),
  );

  for (let count = 0; count < 50; count += 1) {
    account.transport.emitEvent({ type: 'standings', challengeId: 'named' });
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(countRefetches()).toBe(1);
});

test('lets a slow refetch finish before starting the next', async () => {
  const account = await startStream();
  const countRefetches = await observeQuery(
    account,
    queryKeys.leaderboard('named'),
    5_000,
  );
  account.transport.emitEvent({ type: 'standings', challengeId: 'named' });
  await jest.advanceTimersByTimeAsync(500);

  account.transport.emitEvent({ type: 'standings', challengeId: 'named' });

  await jest.advanceTimersByTimeAsync(4_000);
  expect(countRefetches()).toBe(1);
  await jest.advanceTimersByTimeAsync(3_000);
  expect(countRefetches()).toBe(2);
});

test('refetches what is on screen after a dropped connection', async () => {
  const account = await startStream();
  const countRefetches = await observeQuery(account, queryKeys.home);

  account.transport.failConnection(0);
  await jest.advanceTimersByTimeAsync(1_000);
  account.transport.emitEvent({ type: 'resync' });

  expect(countRefetches()).toBe(1);
});

test('reconnects with a new token after the old one has expired', async () => {
  const { transport } = await startStream();
  await jest.advanceTimersByTimeAsync(15 * 60_000);

  transport.failConnection(401);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(new Set(transport.authorizations).size).toBe(2);
});

test('is connected only while the app is visible', async () => {
  const { transport } = await startStream();
  const states = [];

  for (const isFocused of [false, true]) {
    focusManager.setFocused(isFocused);
    await jest.advanceTimersByTimeAsync(0);
    states.push(transport.isConnected);
  }

  expect(states).toEqual([false, true]);
});
