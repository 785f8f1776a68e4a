import { createQueryClient } from './queryClient';

jest.useFakeTimers();

function startMutation(mutationFn: () => Promise<unknown>) {
  const queryClient = createQueryClient();
  const cache = queryClient.getMutationCache();
  void cache.build(queryClient, { mutationFn }).execute(undefined);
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
