import { screen } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';
import { renderApp } from '../../../test/renderApp';
import {
  createParticipation,
  getRelativeDate,
} from '../../../test/server/challengeFixtures';

test.each([
  [150, 'On pace'],
  [149, 'Behind pace'],
  [300, 'Goal met'],
])('halfway through, %d of 300 minutes is "%s"', async (total, status) => {
  await openJoinedChallenge({ participation: createParticipation({ total }) });

  expect(screen.getByText(status)).toBeVisible();
});

test('a member who joined today is not behind', async () => {
  const joinedSpans = [{ from: getRelativeDate(0), to: null }];

  await openJoinedChallenge({
    participation: createParticipation({ joinedSpans }),
  });

  expect(screen.getByText('On pace')).toBeVisible();
});

test('the rules state the daily cap', async () => {
  const app = await openJoinedChallenge({ dailyCap: 60 });

  await app.press('Rules', 'tab');

  expect(screen.getByText('At most 60 min count each day.')).toBeVisible();
});

test('a shared goal names the next milestone and the own contribution', async () => {
  await openJoinedChallenge({
    goalType: 'shared',
    goal: 1000,
    sharedTotal: 420,
    participation: createParticipation({ total: 35 }),
  });

  expect(screen.getByText('80 min to the 50% milestone')).toBeVisible();
  expect(screen.getByText('You added 35 min')).toBeVisible();
});

test('an excluded member sees the reason', async () => {
  await openJoinedChallenge({
    participation: createParticipation({
      exclusionReason: 'Entries look mistyped',
    }),
  });

  expect(screen.getByText(/Entries look mistyped/)).toBeVisible();
});

test('leaving is confirmed, and then offers to rejoin', async () => {
  const app = await openJoinedChallenge();

  await app.press('More actions');
  await app.press('Leave challenge');
  await app.press('Leave');

  expect(
    await screen.findByRole('button', { name: 'Rejoin challenge' }),
  ).toBeVisible();
});

test('an ended challenge accepts entries until its standings are final', async () => {
  await openJoinedChallenge({ state: 'ended', endDate: getRelativeDate(-1) });

  expect(screen.getByRole('button', { name: 'Log entry' })).toBeVisible();
});

test('a deadline at midnight is shown as the last minute of the day before', async () => {
  await openJoinedChallenge({
    state: 'ended',
    finalAt: new Date('2099-01-13T00:00').toISOString(),
  });

  expect(screen.getByText(/until Jan 12, 11:59 PM/)).toBeVisible();
});

test('final standings offer no entry', async () => {
  await openJoinedChallenge({
    state: 'ended',
    endDate: getRelativeDate(-4),
    isFinal: true,
  });

  expect(
    screen.queryByRole('button', { name: 'Log entry' }),
  ).not.toBeOnTheScreen();
});

test('a deleted challenge shows an error state', async () => {
  const app = await renderApp({
    prepare: ({ server }) => server.challenges.addJoined(),
  });
  await screen.findByText('Ten Pages a Day');
  app.server.challenges.items = [];

  await app.press(/^Ten Pages a Day/);

  expect(
    await screen.findByText('This challenge isn’t available'),
  ).toBeVisible();
});
