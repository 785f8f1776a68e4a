import { createProblem } from '../../test/server/Router';
import { startAccount } from '../../test/startAccount';

async function startWithReminder() {
  const account = await startAccount();
  return {
    ...account,
    reminder: account.server.notifications.addReminder(),
    push: account.services.pushService,
    member: account.server.accounts.me.member!,
  };
}

test('schedules the upcoming reminders', async () => {
  const { push, reminder, sync } = await startWithReminder();

  await sync.reminders.refresh();

  expect(push.scheduledMessages).toEqual([
    {
      id: 'reminder-1',
      title: '3 days left',
      body: 'There’s still time to add to Winter Wheels.',
      challengeId: 'challenge-1',
      deliverAt: new Date(reminder.deliverAt),
    },
  ]);
});

test('requests permission once, even if it is refused', async () => {
  const account = await startWithReminder();
  account.push.hasPermission = false;

  await account.sync.reminders.requestPermissionOnce();
  await (await startAccount(account)).sync.reminders.requestPermissionOnce();

  expect(account.push.registrationCount).toBe(1);
});

test('withdraws its token and schedule when permission is revoked', async () => {
  const { member, push, sync } = await startWithReminder();
  await sync.reminders.refresh();

  push.hasPermission = false;
  await sync.reminders.refresh();

  expect([member.pushToken, push.scheduledMessages]).toEqual([null, []]);
});

test("leaves another phone's token when permission is refused", async () => {
  const { member, push, sync } = await startWithReminder();
  member.pushToken = 'other-phone';
  push.hasPermission = false;

  await sync.reminders.requestPermission();

  expect(member.pushToken).toBe('other-phone');
});

test('keeps the schedule while the server is unreachable', async () => {
  const { push, server, sync } = await startWithReminder();
  await sync.reminders.refresh();

  server.isReachable = false;
  await sync.reminders.refresh();

  expect(push.scheduledMessages).toHaveLength(1);
});

test('clears the schedule of a member who was removed', async () => {
  const { push, server, sync } = await startWithReminder();
  await sync.reminders.refresh();
  server.route('get', '/reminders', () => {
    throw createProblem(403, 'notMember');
  });

  await sync.reminders.refresh();

  expect(push.scheduledMessages).toEqual([]);
});
