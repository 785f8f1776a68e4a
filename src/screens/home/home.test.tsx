import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { createProblem } from '../../../test/server/Router';
import { getToday } from '../../lib/dates';

test('a member without challenges is led to Browse', async () => {
  const app = await renderApp();
  await screen.findByText('No challenges yet – browse challenges.');

  await app.press('Browse challenges');

  expect(await screen.findByRole('heading', { name: 'Browse' })).toBeVisible();
});

test("a card gives the total, today's contribution, both ranks and the time left", async () => {
  await renderApp({
    prepare: ({ server }) => {
      const { id } = server.challenges.addJoined({}, 245);
      server.entries.setDay(id, getToday(), { countedValue: 25 });
    },
  });

  expect(
    await screen.findByRole('button', {
      name: 'Ten Pages a Day · 245 of 300 min · +25 today · You are 1st · 5 days left · Sales is 2nd',
    }),
  ).toBeVisible();
});

test("a shared goal shows everyone's total", async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.challenges.addJoined(
        { goalType: 'shared', goal: 5000, sharedTotal: 1200 },
        40,
      ),
  });

  expect(await screen.findByText('1,200 of 5,000 min together')).toBeVisible();
});

test('a daily goal is counted in days', async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.challenges.addJoined(
        { goalType: 'daily', goal: 8, dailyTarget: 20 },
        3,
      ),
  });

  expect(await screen.findByText('3 of 8 days on target')).toBeVisible();
});

test('the streak is shown in days', async () => {
  await renderApp({
    prepare: ({ server }) => {
      server.challenges.addJoined();
      server.home.streakDays = 11;
    },
  });

  expect(await screen.findByText('11-day streak')).toBeVisible();
});

test('each day of the week has a progress ring', async () => {
  await renderApp({ prepare: ({ server }) => server.challenges.addJoined() });

  expect(
    await screen.findAllByRole('progressbar', { name: /daily pace/ }),
  ).toHaveLength(7);
});

test('Retry loads Home after a server error', async () => {
  let isFailing = true;
  const app = await renderApp({
    prepare: ({ server }) =>
      server.addGuard(({ url }) => {
        if (isFailing && url === '/home') {
          throw createProblem(500, 'internal');
        }
      }),
  });
  await screen.findByText('That didn’t load');
  isFailing = false;

  await app.press('Retry');

  expect(await screen.findByText(/No challenges yet/)).toBeVisible();
});

describe('with one challenge loaded', () => {
  async function loadHome() {
    const app = await renderApp({
      prepare: ({ server }) => server.challenges.addJoined(),
    });
    await screen.findByText('Ten Pages a Day');
    await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
    app.server.requests.length = 0;
    return app;
  }

  test('returning to Home sends no request for it', async () => {
    const app = await loadHome();

    await app.press('Browse', 'tab');
    await app.press('Home', 'tab');

    expect(screen.getByText('0 of 300 min')).toBeVisible();
    expect(app.server.findRequests('get', '/home')).toEqual([]);
  });

  test('pulling to refresh sends one request', async () => {
    const { server } = await loadHome();

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(server.requests.map(({ url }) => url)).toEqual(['/home']);
  });

  test('a challenge that was never opened can be logged without a connection', async () => {
    const app = await loadHome();
    app.server.isReachable = false;

    await app.press(/^Ten Pages a Day/);

    expect(
      await screen.findByRole('button', { name: 'Log entry' }),
    ).toBeVisible();
  });
});
