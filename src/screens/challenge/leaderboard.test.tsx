import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openJoinedChallenge } from '../../../test/openChallenge';
import {
  createStandings,
  createTeamStanding,
} from '../../../test/server/challengeFixtures';
import type { Standings } from '../../../test/server/leaderboards';
import type { Challenge } from '../../api/challenges';
import { queryKeys } from '../../api/queryKeys';
import * as formatters from '../../i18n/formatters';

const OWN_STANDING = {
  rank: 212,
  participationId: 'participation-1',
  memberId: 'member-1',
  alias: 'BlueFox',
  avatar: 'fox',
  teamName: 'Sales',
  total: 5,
  isHidden: false,
  nextRank: { rank: 211, gap: 5 },
} as const;

function openWithStandings(
  standings: Partial<Standings>,
  challenge: Partial<Challenge> = {},
  role: 'employee' | 'hr' = 'employee',
) {
  return openJoinedChallenge(challenge, {
    role,
    prepare: ({ server }) => Object.assign(server.standings, standings),
  });
}

afterEach(() => jest.restoreAllMocks());

test('the own row is shown when its rank is below the top rows', async () => {
  await openWithStandings({
    individuals: createStandings(60),
    currentMember: OWN_STANDING,
  });

  expect(
    await screen.findByLabelText(
      '212th, BlueFox (you), 5 min · Sales · 5 behind 211th',
    ),
  ).toBeVisible();
});

test('a hidden member sees a notice that others do not see their row', async () => {
  await openWithStandings({
    currentMember: { ...OWN_STANDING, isHidden: true },
  });

  expect(await screen.findByText(/Hidden from others/)).toBeVisible();
});

test('a team average shows its divisor', async () => {
  const app = await openWithStandings(
    { teams: [createTeamStanding({ score: 40 })] },
    { scoring: 'teamAverage' },
  );

  await app.press('Teams', 'tab');

  expect(await screen.findByText('120 ÷ 3 people')).toBeVisible();
});

test('a team name can be reported to HR', async () => {
  const team = createTeamStanding({ name: 'Night Owls' });
  const app = await openWithStandings({ teams: [team] });
  await app.press('Teams', 'tab');

  await app.press(/Night Owls/);
  await app.press('Report this team name');
  await app.press('Report to HR');

  expect(app.server.findRequests('post', '/content-reports')).toMatchObject([
    { body: { kind: 'team', targetId: team.teamId } },
  ]);
});

test('a list of 10,000 rows mounts only the first few', async () => {
  const individuals = createStandings(10_000);
  const app = await openWithStandings({ individuals });
  app.server.route('get', '/challenges/{id}/leaderboard/individuals', () => ({
    items: individuals,
    nextCursor: null,
  }));

  await app.press('See everyone');

  await screen.findByText('Member 10');
  expect(screen.getAllByText(/^Member \d+$/).length).toBeLessThan(50);
});

test('the end of the list loads the next page', async () => {
  const app = await openWithStandings({ individuals: createStandings(60) });
  await app.press('See everyone');

  fireEvent(await screen.findByText('Member 10'), 'endReached');

  await waitFor(() =>
    expect(
      app.server
        .findRequests('get', '/challenges/challenge-1/leaderboard/individuals')
        .at(-1)?.query,
    ).toEqual({ cursor: '50' }),
  );
});

test('a live update renders only the row that changed', async () => {
  const individuals = createStandings(8);
  const app = await openWithStandings({ individuals });
  await app.press('See everyone');
  await screen.findByText('Member 8');
  // Each row calls this once per render.
  const describeStanding = jest.spyOn(formatters, 'describeStanding');

  individuals[6]!.total = 27;
  await act(() =>
    app.runtime.queryClient.invalidateQueries({
      queryKey: queryKeys.challenge('challenge-1'),
    }),
  );

  await screen.findByText('27');
  expect(describeStanding.mock.calls.map(([, alias]) => alias)).toEqual([
    'Member 7',
  ]);
});

describe('exclusion', () => {
  test('HR excludes a member from the ranking with a reason', async () => {
    const app = await openWithStandings(
      { individuals: createStandings(2) },
      {},
      'hr',
    );

    await app.press(/^2nd, Member 2/);
    await app.press('Exclude from ranking');
    await app.fill('Reason', 'Entries look mistyped');
    await app.press('Exclude');

    await waitFor(() =>
      expect(screen.queryByText('Member 2')).not.toBeOnTheScreen(),
    );
    expect(app.server.standings.exclusions).toMatchObject([
      { reason: 'Entries look mistyped' },
    ]);
  });

  test('HR excludes a hidden member by their total', async () => {
    const hiddenTotals = [{ participationId: 'participation-9', total: 900 }];
    const app = await openWithStandings({ hiddenTotals }, {}, 'hr');

    await app.press('More actions');
    await app.press('Excluded people');
    await app.press(/^900 min/);
    await app.fill('Reason', 'Entries look mistyped');
    await app.press('Exclude');

    expect(
      await screen.findByLabelText('Undo the exclusion of Hidden member'),
    ).toBeVisible();
  });

  test('HR undoes an exclusion', async () => {
    const exclusions = createStandings(1).map(standing => ({
      ...standing,
      reason: 'Mistyped',
    }));
    const app = await openWithStandings({ exclusions }, {}, 'hr');

    await app.press('More actions');
    await app.press('Excluded people');
    await app.press('Undo the exclusion of Member 1');

    expect(await screen.findByText('Nobody is excluded')).toBeVisible();
  });

  test('an employee cannot exclude a member', async () => {
    const app = await openWithStandings({ individuals: createStandings(2) });

    await app.press(/^2nd, Member 2/);

    await screen.findByRole('heading', { name: 'Member 2' });
    expect(screen.queryByText('Exclude from ranking')).not.toBeOnTheScreen();
  });
});
