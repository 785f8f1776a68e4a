import { screen } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';

async function selectColleague(teamName: string) {
  const app = await openJoinedChallenge(
    {},
    {
      prepare: ({ server }) => {
        server.standings.individuals = [
          {
            rank: 1,
            participationId: 'participation-2',
            memberId: 'member-2',
            alias: 'CalmOwl',
            avatar: 'owl',
            teamName,
            total: 10,
          },
        ];
      },
    },
  );
  await app.press(/CalmOwl/);
  return app;
}

test('cheers a teammate', async () => {
  const app = await selectColleague('Sales');

  await app.press('Cheer: Keep going');

  await screen.findByText('Cheer sent to CalmOwl');
  expect(
    app.server.findRequests('post', '/members/member-2/cheers'),
  ).toMatchObject([{ body: { reaction: 'muscle' } }]);
});

test('offers no cheer for a member of another team', async () => {
  await selectColleague('Support');

  await screen.findByRole('button', { name: 'Report this alias' });

  expect(screen.queryByText('Send a cheer')).not.toBeOnTheScreen();
});

test('reports an alias to HR', async () => {
  const app = await selectColleague('Support');

  await app.press('Report this alias');
  await app.press('Report to HR');

  expect(app.server.findRequests('post', '/content-reports')).toMatchObject([
    { body: { kind: 'alias', targetId: 'member-2' } },
  ]);
});
