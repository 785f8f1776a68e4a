import { screen } from '@testing-library/react-native';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { getRelativeDate } from '../../../test/server/challengeFixtures';

const JOIN_URL = '/challenges/challenge-1/join';

async function openBrowse({ prepare, role }: RenderOptions = {}) {
  const app = await renderApp({
    role,
    prepare: environment => {
      environment.server.challenges.add();
      return prepare?.(environment);
    },
  });
  await app.press('Browse', 'tab');
  await screen.findByRole('button', { name: /^Ten Pages a Day/ });
  return app;
}

test('a kind filter hides the other kinds', async () => {
  const app = await openBrowse({
    prepare: ({ server }) =>
      server.challenges.add({ title: 'Winter Wheels', kind: 'cycling' }),
  });

  await app.press('Cycling', 'radio');

  expect(
    await screen.findByRole('button', { name: /^Winter Wheels/ }),
  ).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /^Ten Pages a Day/ }),
  ).not.toBeOnTheScreen();
});

test('a filter without matches offers to show all kinds', async () => {
  const app = await openBrowse();
  await app.press('Sleep', 'radio');

  await app.press('Show all kinds');

  expect(
    await screen.findByRole('button', { name: /^Ten Pages a Day/ }),
  ).toBeVisible();
});

test('the next challenge to start is featured', async () => {
  await openBrowse({
    prepare: ({ server }) =>
      server.challenges.add({
        title: 'Mindful Mornings',
        state: 'scheduled',
        startDate: getRelativeDate(1),
        participantCount: 38,
      }),
  });

  expect(
    screen.getByRole('button', { name: 'Join 38 others in Mindful Mornings' }),
  ).toBeVisible();
});

test('a leader finds their drafts', async () => {
  const app = await openBrowse({
    role: 'leader',
    prepare: ({ server }) =>
      server.challenges.add({ title: 'Park Laps', state: 'draft' }),
  });

  await app.press('Show: Open');
  await app.press('Drafts', 'radio');

  expect(
    await screen.findByRole('button', { name: /^Park Laps/ }),
  ).toBeVisible();
});

test('an employee is not offered to create a challenge', async () => {
  await openBrowse();

  expect(
    screen.queryByRole('button', { name: 'New challenge' }),
  ).not.toBeOnTheScreen();
});

test('a joined challenge appears on Home', async () => {
  const app = await openBrowse();

  await app.press('Join Ten Pages a Day');
  await screen.findByText('Joined');
  await app.press('Home', 'tab');

  expect(await screen.findByText('0 of 300 min')).toBeVisible();
});

describe('before the first join', () => {
  async function openConsent() {
    const app = await openBrowse({
      prepare: ({ server }) => {
        server.accounts.me.member!.hasConsented = false;
      },
    });
    await app.press('Join Ten Pages a Day');
    await screen.findByRole('heading', { name: 'Who sees what' });
    return app;
  }

  test('agreeing stores the consent and joins', async () => {
    const app = await openConsent();

    await app.press('Agree and continue');

    expect(await screen.findByText('Joined')).toBeVisible();
    expect(app.server.accounts.me.member?.hasConsented).toBe(true);
  });

  test('declining joins nothing', async () => {
    const app = await openConsent();

    await app.press('Not now');

    expect(app.server.findRequests('post', JOIN_URL)).toEqual([]);
  });
});

test('an HR admin who cannot join is led to the plan', async () => {
  const app = await openBrowse({ role: 'hr' });
  app.server.accounts.me.organization!.planStatus = 'expired';
  await app.press('Join Ten Pages a Day');

  await app.press('Renew');

  expect(await screen.findByText(/^On Tallywell since/)).toBeVisible();
});

test('a plan that expired after the app opened blocks joining', async () => {
  const app = await openBrowse();
  app.server.accounts.me.organization!.planStatus = 'expired';

  await app.press('Join Ten Pages a Day');

  expect(
    await screen.findByRole('heading', { name: 'Ask your HR admin to renew' }),
  ).toBeVisible();
});
