import { waitFor } from '@testing-library/react-native';
import { suppressConsole } from '../../test/console';
import { createEntryDraft } from '../../test/server/challengeFixtures';
import { createProblem } from '../../test/server/Router';
import { startAccount, type TestAccount } from '../../test/startAccount';
import { queryKeys } from '../api/queryKeys';
import {
  selectPendingEntries,
  selectRefusedEntries,
} from '../store/entryQueueSlice';

const DRAFT = createEntryDraft({ date: '2027-01-12' });

async function startParticipant() {
  const account = await startAccount();
  account.server.challenges.addJoined();
  return account;
}

async function queueWhileUnreachable(
  { server, sync }: TestAccount,
  ...changes: Partial<typeof DRAFT>[]
) {
  server.isReachable = false;
  for (const change of changes) {
    await sync.entryQueue.submit({ ...DRAFT, ...change });
  }
  server.isReachable = true;
}

function listUploads({ server }: TestAccount) {
  return server
    .findRequests('put', '/entries')
    .map(({ body }) => body as typeof DRAFT & { clientId: string });
}

function listPendingValues({ store }: TestAccount) {
  return selectPendingEntries(store.getState()).map(entry => entry.value);
}

function failUploads({ server }: TestAccount, status: number) {
  server.route('put', '/entries', () => {
    throw createProblem(status, 'failure', {
      detail: 'The standings are final.',
    });
  });
}

/** Delays the response to each upload until the returned function is called. */
function delayResponses({ server }: TestAccount) {
  let sendResponses = () => {};
  const delay = new Promise<void>(resolve => (sendResponses = resolve));
  server.route('put', '/entries', async ({ body }) => {
    await delay;
    return {
      ...body,
      id: 'entry-1',
      source: 'manual',
      countedValue: body.value,
      total: body.value,
    };
  });
  return sendResponses;
}

afterEach(() => {
  jest.useRealTimers();
});

test('reports an entry that the server stored as saved', async () => {
  const account = await startParticipant();

  expect(await account.sync.entryQueue.submit(DRAFT)).toBe('saved');
  expect(listPendingValues(account)).toEqual([]);
});

test('keeps the latest entry of a challenge and date', async () => {
  const account = await startParticipant();

  await queueWhileUnreachable(account, { value: 20 }, { value: 30 });

  expect(listPendingValues(account)).toEqual([30]);
});

test('uploads entries in the order of their last change', async () => {
  const account = await startParticipant();
  await queueWhileUnreachable(
    account,
    { value: 20 },
    { date: '2027-01-11', value: 5 },
    { value: 30 },
  );

  await account.sync.entryQueue.flush();

  expect(listUploads(account).map(upload => upload.value)).toEqual([5, 30]);
});

test.each([408, 429, 500, 503])(
  'keeps an entry after status %i',
  async status => {
    const account = await startParticipant();
    failUploads(account, status);

    expect(await account.sync.entryQueue.submit(DRAFT)).toBe('pending');
    expect(listPendingValues(account)).toEqual([20]);
  },
);

test('retries automatically', async () => {
  const account = await startParticipant();
  jest.useFakeTimers();
  await queueWhileUnreachable(account, {});

  await jest.advanceTimersByTimeAsync(2_000);

  expect(listPendingValues(account)).toEqual([]);
});

test('rejects with a refusal that arrives while the caller waits', async () => {
  const account = await startParticipant();
  failUploads(account, 409);

  await expect(account.sync.entryQueue.submit(DRAFT)).rejects.toThrow(
    'The standings are final.',
  );
  expect(account.store.getState().entryQueue).toEqual({
    pendingEntries: [],
    refusedEntries: [],
  });
});

test('keeps the reason for a later refusal across a restart', async () => {
  const account = await startParticipant();
  await queueWhileUnreachable(account, {});
  failUploads(account, 409);
  await account.sync.entryQueue.flush();

  const { store } = await startAccount(account);

  expect(selectRefusedEntries(store.getState())).toMatchObject([
    { value: 20, message: 'The standings are final.' },
  ]);
});

test('rejects when the phone cannot store the entry', async () => {
  const account = await startParticipant();
  account.server.isReachable = false;
  jest
    .spyOn(account.services.storage, 'setItem')
    .mockRejectedValue(new Error('The disk is full'));

  await expect(account.sync.entryQueue.submit(DRAFT)).rejects.toThrow(
    'The disk is full',
  );
});

test('does not overwrite a queue that could not be read at start', async () => {
  const account = await startParticipant();
  await queueWhileUnreachable(account, {});
  suppressConsole('warn');
  const read = jest
    .spyOn(account.services.storage, 'getItem')
    .mockRejectedValue(new Error('Locked'));
  const restarted = await startAccount(account);
  read.mockRestore();

  await queueWhileUnreachable(restarted, { date: '2027-01-11', value: 5 });

  expect(listPendingValues(restarted)).toEqual([20, 5]);
});

test('uploads each queued entry once after the app is killed', async () => {
  const account = await startParticipant();
  await queueWhileUnreachable(account, {}, { date: '2027-01-11' });

  await (await startAccount(account)).sync.syncAll();
  await (await startAccount(account)).sync.syncAll();

  expect(listUploads(account).map(upload => upload.date)).toEqual([
    '2027-01-12',
    '2027-01-11',
  ]);
});

test('repeats the identical request after the app is killed mid-upload', async () => {
  const account = await startParticipant();
  const sendResponses = delayResponses(account);
  void account.sync.entryQueue.submit(DRAFT);
  await waitFor(() => expect(listUploads(account)).toHaveLength(1));

  const restarted = await startAccount(account);
  sendResponses();
  await restarted.sync.syncAll();

  const [firstUpload, ...laterUploads] = listUploads(account);
  expect(laterUploads).toEqual([firstUpload]);
});

test('uploads a correction made while the entry was in flight', async () => {
  const account = await startParticipant();
  const sendResponses = delayResponses(account);
  void account.sync.entryQueue.submit(DRAFT);
  await waitFor(() => expect(listUploads(account)).toHaveLength(1));

  const correction = account.sync.entryQueue.submit({ ...DRAFT, value: 30 });
  sendResponses();
  await correction;

  expect(listUploads(account).map(upload => upload.value)).toEqual([20, 30]);
});

test('updates the time zone before it uploads an entry made after travelling', async () => {
  const account = await startParticipant();
  const { queryClient, server, services, sync } = account;
  queryClient.setQueryData(queryKeys.me, structuredClone(server.accounts.me));
  services.locale.getTimeZone = () => 'Asia/Tokyo';

  await sync.entryQueue.submit(DRAFT);

  expect(server.requests).toMatchObject([
    { url: '/me', body: { timeZone: 'Asia/Tokyo' } },
    { url: '/entries' },
  ]);
});

describe('when the session expires with an entry queued', () => {
  async function expireSession() {
    const account = await startParticipant();
    await queueWhileUnreachable(account, {});
    account.server.accounts.revokeSession();
    await account.sync.entryQueue.flush();
    return account;
  }

  test('uploads it after the same account signs in', async () => {
    const account = await expireSession();

    await (await startAccount(account)).sync.syncAll();

    expect(
      account.server.entries.findDay(DRAFT.challengeId, DRAFT.date)
        ?.manualValue,
    ).toBe(20);
  });

  test('does not upload it for another account', async () => {
    const account = await expireSession();
    account.server.accounts.me.accountId = 'account-2';

    const { server, store, sync } = await startAccount(account);
    await sync.syncAll();

    expect(selectPendingEntries(store.getState())).toEqual([]);
    expect(server.entries.listDays(DRAFT.challengeId)).toEqual([]);
  });
});

test.each([
  ['the streak and badges', queryKeys.achievements],
  ['analytics', queryKeys.analytics({ teamId: 'team-1' })],
])('a saved entry invalidates %s', async (_, queryKey) => {
  const { queryClient, sync } = await startParticipant();
  queryClient.setQueryData(queryKey, 'data');

  await sync.entryQueue.submit(DRAFT);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});
