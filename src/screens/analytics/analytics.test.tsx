import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDate } from '../../../test/datePicker';
import {
  renderApp,
  type RenderOptions,
  type TestApp,
} from '../../../test/renderApp';
import { getRelativeDate } from '../../../test/server/challengeFixtures';
import { formatDate } from '../../lib/format';

async function openAnalytics(options: RenderOptions = {}) {
  const app = await renderApp({ role: 'hr', ...options });
  await app.press('Analytics', 'tab');
  await screen.findByText('4 of 10 people');
  return app;
}

function expectLastQuery({ server }: TestApp, query: object) {
  return waitFor(() =>
    expect(
      server.findRequests('get', '/analytics').at(-1)?.query,
    ).toMatchObject(query),
  );
}

test('an employee has no Analytics tab', async () => {
  await renderApp();

  expect(
    screen.queryByRole('tab', { name: 'Analytics' }),
  ).not.toBeOnTheScreen();
});

test('a leader gets neither the team filter nor reports', async () => {
  await openAnalytics({ role: 'leader' });

  expect(
    screen.queryByRole('button', { name: /^Team:|Reports/ }),
  ).not.toBeOnTheScreen();
});

test('a single team is not ranked by participation', async () => {
  await openAnalytics({
    prepare: ({ server }) => server.analytics.teams.splice(1),
  });

  expect(screen.queryByText('Team ranking')).not.toBeOnTheScreen();
});

test('a single team shows its score in a challenge', async () => {
  const app = await openAnalytics({
    prepare: ({ server }) => {
      server.challenges.add({ title: 'Ten Pages a Day' });
      server.analytics.teams.splice(1);
      server.analytics.teams[0]!.score = 1250;
    },
  });

  await app.press('Challenge: All challenges');
  await app.press('Ten Pages a Day', 'radio');

  expect(await screen.findByText('Team score')).toBeOnTheScreen();
  expect(screen.getByText('1,250')).toBeOnTheScreen();
});

test('the change from the previous period is shown', async () => {
  await openAnalytics();

  expect(screen.getByText('+10 pts')).toBeVisible();
});

test('no change is shown from a period without activity', async () => {
  await openAnalytics({
    prepare: ({ server }) =>
      Object.assign(server.analytics, {
        previousParticipationRate: 0,
        participationRateChange: 40,
      }),
  });

  expect(screen.queryByText(/pts/)).not.toBeOnTheScreen();
});

test('an empty team has a row without a rate', async () => {
  await openAnalytics();

  expect(screen.getByLabelText('Support, –')).toBeVisible();
});

test('a preset period ends today', async () => {
  const app = await openAnalytics();

  await app.press('Period: 14 days');
  await app.press('7 days', 'radio');

  await expectLastQuery(app, {
    from: getRelativeDate(-6),
    to: getRelativeDate(0),
  });
});

test('an ended challenge is shown over its own dates', async () => {
  const dates = {
    startDate: getRelativeDate(-40),
    endDate: getRelativeDate(-20),
  };
  const app = await openAnalytics({
    prepare: ({ server }) =>
      server.challenges.add({ state: 'ended', ...dates }),
  });

  await app.press('Challenge: All challenges');
  await app.press('Ten Pages a Day', 'radio');

  await expectLastQuery(app, {
    challengeId: 'challenge-1',
    from: dates.startDate,
    to: dates.endDate,
  });
});

test.each([
  ['inverted', /^To:/, -20],
  ['oversized', /^From:/, -400],
])(
  'an %s range is refused with an inline error',
  async (_name, field, dayOffset) => {
    const app = await openAnalytics();
    await app.press('Period: 14 days');
    await app.press('Custom dates', 'radio');

    await app.press(field);
    await pickDate(getRelativeDate(dayOffset));

    expect(screen.getByRole('alert')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  },
);

test('a touch on the chart selects the nearest date', async () => {
  await openAnalytics();
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  fireEvent(screen.getByRole('adjustable'), 'responderMove', {
    nativeEvent: { locationX: 280 },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: `${formatDate(getRelativeDate(0))}\u00A0· 2`,
  });
});

test('a screen reader steps through the dates of the chart', async () => {
  await openAnalytics();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: `${formatDate(getRelativeDate(-2))}\u00A0· 1`,
  });
});

test('a headcount adds the funnel', async () => {
  await openAnalytics({
    prepare: ({ server }) =>
      Object.assign(server.analytics, {
        funnel: { headcount: 25, joined: 10, active: 4, reachedGoal: 1 },
      }),
  });

  expect(screen.getByLabelText('Staff, 25')).toBeVisible();
});
