import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { createResults } from '../../../test/server/resultFixtures';

const WINNER = {
  rank: null,
  isCurrentMember: false,
  member: { alias: 'CalmOwl', avatar: 'owl', teamName: 'Support', total: 320 },
} as const;

async function openDraw({ isFinal = true, drawCandidateCount = 3 } = {}) {
  const results = createResults({ drawCandidateCount });
  const app = await renderApp({
    role: 'hr',
    prepare: ({ server }) => {
      server.challenges.addJoined({ state: 'ended', isFinal });
      server.route('get', '/challenges/{id}/results', () => results);
      server.route('post', '/challenges/{id}/draws', () =>
        Object.assign(results, { drawnWinners: [WINNER], drawnWinnerCount: 1 }),
      );
    },
  });
  await app.press(/^Ten Pages a Day/);
  await app.press('More actions');
  await app.press('Prize draw');
  return app;
}

test('lists the winner after a confirmed draw', async () => {
  const app = await openDraw();

  await app.press('Draw winners');
  await app.press('Draw now');

  expect(await screen.findByText('CalmOwl')).toBeOnTheScreen();
});

test('refuses more winners than candidates', async () => {
  const app = await openDraw();

  await app.fill('Number of winners', '4');
  await app.press('Draw winners');

  expect(
    await screen.findByText('Enter a whole number from 1 to 3.'),
  ).toBeOnTheScreen();
});

test('offers no draw without candidates', async () => {
  await openDraw({ drawCandidateCount: 0 });

  await screen.findByText('Nobody left to draw');
  expect(
    screen.queryByRole('button', { name: 'Draw winners' }),
  ).not.toBeOnTheScreen();
});

test('explains that a draw needs final standings', async () => {
  await openDraw({ isFinal: false });

  expect(
    await screen.findByText(/You can draw winners after that/),
  ).toBeOnTheScreen();
});
