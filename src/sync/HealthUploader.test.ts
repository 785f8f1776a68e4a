import { suppressConsole } from '../../test/console';
import { createSpan } from '../../test/fakes/FakeHealthSource';
import { startAccount, type TestAccount } from '../../test/startAccount';
import type { HealthItem, SyncWindow } from '../api/sync';

// Jest runs in America/Denver, and times without an offset are local.

const RUN = {
  ...createSpan('2027-01-12T19:30', '2027-01-12T20:05'),
  id: 'run-1',
  kind: 'running',
  distanceMeters: 5200,
} as const;

function createWindow(
  kind: SyncWindow['kind'],
  challengeId: string = kind,
): SyncWindow {
  return { challengeId, kind, from: '2027-01-11', to: '2027-01-31' };
}

async function connectHealthStore(...kinds: SyncWindow['kind'][]) {
  const account = await startAccount();
  account.server.sync.windows = kinds.map(kind => createWindow(kind));
  await account.sync.activity.connectHealthStore();
  await account.sync.activity.sync('requested');
  return { ...account, source: account.services.healthSource };
}

async function syncAndListUploads({ server, sync }: TestAccount) {
  server.requests.length = 0;
  await sync.activity.sync('requested');
  const batches = server
    .findRequests('post', '/sync')
    .map(
      ({ body }) =>
        body as { items: HealthItem[]; deletedExternalIds: string[] },
    );
  return {
    items: batches.flatMap(batch => batch.items),
    deletedIds: batches.flatMap(batch => batch.deletedExternalIds),
  };
}

function getConnection({ store }: TestAccount) {
  return store.getState().connections.byProvider.healthStore;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('uploads only the kinds and dates of joined challenges', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-10', 4000);
  account.source.setSteps('2027-01-11', 5000);
  account.source.workouts = [RUN];

  expect((await syncAndListUploads(account)).items).toMatchObject([
    { kind: 'steps', date: '2027-01-11', value: 5000 },
  ]);
});

test('uploads only what changed', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-14', 9000);
  account.source.setSteps('2027-01-15', 3000);
  const [, today] = (await syncAndListUploads(account)).items;

  account.source.setSteps('2027-01-15', 7000);

  expect((await syncAndListUploads(await startAccount(account))).items).toEqual(
    [{ ...today, value: 7000 }],
  );
});

test('uploads nothing when a total drops to zero', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-15', 7000);
  await syncAndListUploads(account);

  account.source.setSteps('2027-01-15', 0);

  expect(await syncAndListUploads(account)).toEqual({
    items: [],
    deletedIds: [],
  });
});

test("gives each installation's total its own external id", async () => {
  const externalIds = new Set<string | undefined>();
  for (const count of [12_000, 300]) {
    const account = await connectHealthStore('steps');
    account.source.setSteps('2027-01-15', count);
    externalIds.add((await syncAndListUploads(account)).items[0]?.externalId);
  }

  expect(externalIds.size).toBe(2);
});

test('uploads an unchanged total again for a newly joined challenge', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-15', 7000);
  await syncAndListUploads(account);

  account.server.sync.windows.push(createWindow('steps', 'second-challenge'));

  expect((await syncAndListUploads(account)).items).toHaveLength(1);
});

test('counts the whole night that ends on the first date', async () => {
  const account = await connectHealthStore('sleep');
  account.source.sleepSamples = [
    { ...createSpan('2027-01-10T23:00', '2027-01-11T06:20'), stage: 'asleep' },
  ];

  expect((await syncAndListUploads(account)).items).toMatchObject([
    { date: '2027-01-11', value: 7.33 },
  ]);
});

test('moves sleep synced before midnight to the date of waking', async () => {
  const account = await connectHealthStore('sleep');
  account.source.sleepSamples = [
    { ...createSpan('2027-01-13T21:00', '2027-01-13T23:30'), stage: 'asleep' },
  ];
  const [partialNight] = (await syncAndListUploads(account)).items;

  account.source.sleepSamples.push({
    ...createSpan('2027-01-14T00:00', '2027-01-14T06:00'),
    stage: 'asleep',
  });

  expect(await syncAndListUploads(account)).toMatchObject({
    items: [{ date: '2027-01-14', value: 8.5 }],
    deletedIds: [partialNight?.externalId],
  });
});

test('dates a run at 19:30 in Denver by its local date', async () => {
  const account = await connectHealthStore('running');
  account.source.workouts = [RUN];

  expect((await syncAndListUploads(account)).items).toMatchObject([
    { date: '2027-01-12', value: 5.2, startedAt: '2027-01-13T02:30:00.000Z' },
  ]);
});

test("uploads Tuesday's run that reaches the store after Friday's sync", async () => {
  const account = await connectHealthStore('running');
  account.source.workouts = [
    {
      ...RUN,
      ...createSpan('2027-01-15T07:00', '2027-01-15T07:30'),
      id: 'friday',
    },
  ];
  await syncAndListUploads(account);

  account.source.workouts.push(RUN);

  expect((await syncAndListUploads(account)).items).toMatchObject([
    { externalId: 'run-1' },
  ]);
});

test('deletes a workout that the store reports as deleted', async () => {
  const account = await connectHealthStore('running');
  account.source.workouts = [RUN];
  await syncAndListUploads(account);

  account.source.deleteWorkout('run-1');
  account.source.deleteWorkout('never-uploaded');

  expect((await syncAndListUploads(account)).deletedIds).toEqual(['run-1']);
});

test('does not delete a workout that is absent without a reported deletion', async () => {
  const account = await connectHealthStore('running');
  account.source.workouts = [RUN];
  await syncAndListUploads(account);

  account.source.workouts = [];

  expect((await syncAndListUploads(account)).deletedIds).toEqual([]);
});

test('uploads an item again after the server was unreachable', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-15', 7000);
  account.server.isReachable = false;
  await syncAndListUploads(account);

  account.server.isReachable = true;

  expect((await syncAndListUploads(account)).items).toHaveLength(1);
});

test('uploads a skipped item again', async () => {
  const account = await connectHealthStore('running');
  account.source.workouts = [RUN];
  account.server.sync.skipped = [
    { externalId: 'run-1', reason: 'futureDate', message: 'In the future.' },
  ];
  await syncAndListUploads(account);

  expect((await syncAndListUploads(account)).items).toHaveLength(1);
});

describe('when one kind cannot be read', () => {
  async function connectWithUnreadableKind() {
    const account = await connectHealthStore('meditation', 'steps');
    account.source.setSteps('2027-01-15', 7000);
    suppressConsole('warn');
    jest
      .spyOn(account.source, 'readMindfulSessions')
      .mockRejectedValue(new Error('Unsupported'));
    return account;
  }

  test('uploads the other kinds', async () => {
    const account = await connectWithUnreadableKind();

    expect((await syncAndListUploads(account)).items).toMatchObject([
      { kind: 'steps' },
    ]);
  });

  test('records the failure on the connection', async () => {
    const account = await connectWithUnreadableKind();

    await account.sync.activity.sync('requested');

    expect(getConnection(account).failure).toBe('healthStoreUnreadable');
  });
});

test('follows access that is revoked and granted in the settings', async () => {
  const account = await connectHealthStore('steps');
  const statuses = [];
  for (const access of ['denied', 'granted'] as const) {
    account.source.access = access;
    await syncAndListUploads(account);
    statuses.push(getConnection(account).status);
  }

  expect(statuses).toEqual(['denied', 'connected']);
});

test('reads nothing after disconnecting', async () => {
  const account = await connectHealthStore('steps');
  account.source.setSteps('2027-01-15', 7000);

  await account.sync.activity.disconnectHealthStore();

  expect((await syncAndListUploads(account)).items).toEqual([]);
});
