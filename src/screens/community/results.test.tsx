import { screen } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';
import { createResults } from '../../../test/server/resultFixtures';
import type { ChallengeResults } from '../../api/results';

const PRIZE = { claimCode: 'K7QM-4XPA', rank: 1, redeemedAt: null };
const RECAP = {
  total: 250_000,
  rank: 2,
  isGoalMet: true,
  activeDayCount: 28,
  bestDay: { date: '2027-01-12', value: 18_400 },
};

async function openResults(fields: Partial<ChallengeResults>) {
  const app = await openJoinedChallenge({
    kind: 'steps',

    isFinal: true,
  });
  app.server.route('get', '/challenges/{id}/results', () =>
    createResults(fields),
  );
  await app.press('Results');
  return app;
}

test("shows the member's recap", async () => {
  await openResults({ recap: RECAP });

  for (const text of [
    'You reached your goal!',
    '250,000 steps',
    '2nd',
    '18,400 steps',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('does not name a hidden winner', async () => {
  await openResults({
    winners: [{ rank: 1, member: null, isCurrentMember: false }],
    winnerCount: 1,
  });

  expect(
    await screen.findByLabelText('1st, A colleague, Chose not to be listed'),
  ).toBeOnTheScreen();
});

test("lists the member's team when its rank is below the top teams", async () => {
  await openResults({
    topTeams: [{ rank: 1, teamId: 'team-2', name: 'Support', score: 900 }],
    ownTeam: { rank: 9, teamId: 'team-1', name: 'Sales', score: 100 },
  });

  expect(
    await screen.findByLabelText('9th, Sales, Your team, 100 steps'),
  ).toBeOnTheScreen();
});

test('explains what claiming reveals before it shows the claim code', async () => {
  await openResults({ ownPrize: PRIZE });

  await screen.findByText(
    /shows your HR admin that the alias BlueFox is yours/,
  );

  expect(screen.queryByText(PRIZE.claimCode)).not.toBeOnTheScreen();
});

test('shows the claim code on request', async () => {
  const app = await openResults({ ownPrize: PRIZE });

  await app.press('Show my claim code');

  expect(screen.getByText(PRIZE.claimCode)).toBeOnTheScreen();
});

test('shows no code for a prize that was collected', async () => {
  await openResults({
    ownPrize: { ...PRIZE, redeemedAt: '2027-02-05T18:00:00Z' },
  });

  await screen.findByText('Collected on Feb 5');

  expect(
    screen.queryByRole('button', { name: 'Show my claim code' }),
  ).not.toBeOnTheScreen();
});
