import { createTestRuntime } from '../../test/createTestRuntime';
import { createEntryDraft } from '../../test/server/challengeFixtures';
import { STRAVA_AUTHORIZATION } from '../../test/server/sync';
import { startAccount } from '../../test/startAccount';
import { getToday } from '../lib/dates';

async function startWithSteps() {
  const account = await startAccount();
  const { server, services, sync } = account;
  server.sync.addWindow('steps');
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
  await sync.activity.connectStrava(STRAVA_AUTHORIZATION);
  server.isReachable = false;
  await sync.entryQueue.submit(createEntryDraft());

  await session.signOut();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([
    ...services.storage.items.keys(),
    ...services.secureStorage.items.keys(),
  ]).toEqual(['installationId']);
});
