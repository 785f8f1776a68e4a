import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

jest.useFakeTimers();

function startMutation(
  mutationFn: () => Promise<unknown>,
  queryClient = createQueryClient(),
) {
  const cache = queryClient.getMutationCache();
  cache
    .build(queryClient, { mutationFn })
    .execute(undefined)
    .catch(() => undefined);
  return cache;
}

afterEach(() => jest.clearAllTimers());

test('removes a finished mutation within a second', async () => {
  const cache = startMutation(async () => undefined);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(cache.getAll()).toEqual([]);
});

test('does not poll a pending mutation in a busy loop', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  startMutation(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(1_000);

  expect(setTimeoutSpy.mock.calls.length).toBeLessThan(10);
});

test.each([
  [403, true],
  [404, false],
])(
  'a mutation that fails with status %i sets isInvalidated of the account to %s',
  async (status, expected) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKeys.me, 'data');

    startMutation(() => Promise.reject(new ApiError(status)), queryClient);
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryState(queryKeys.me)?.isInvalidated).toBe(
      expected,
    );
  },
);
