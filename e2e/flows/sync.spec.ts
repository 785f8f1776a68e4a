import { expect, test, type Page } from '@playwright/test';
import { addMember, type TestAccount } from '../support/accounts';
import { openApp } from '../support/app';
import {
  joinChallenge,
  joinNewChallenge,
  logAmount,
  putEntry,
} from '../support/challenges';
import {
  connectStrava,
  openConnections,
  TestAthlete,
} from '../support/connections';
import { getStackUrls } from '../support/stackUrls';
import { tapButton, tapTab } from '../support/steps';

const READING = { title: 'Ten Pages', kind: 'reading', goal: 300 };

async function fetchTotal(member: TestAccount, challengeId: string) {
  const challenge = await member.call('GET', `/challenges/${challengeId}`);
  return challenge.participation.total;
}

/** Opens Connections with Strava connected and one 5.2 km run synced. */
async function syncStravaRun(page: Page) {
  const joined = await joinNewChallenge({
    title: 'First 40K',
    kind: 'running',
    goal: 40,
  });
  const athlete = new TestAthlete();
  await athlete.update({
    activities: [
      {
        type: 'Run',
        distance: 5200,
        start_date: new Date().toISOString(),
        id: 1,
      },
    ],
  });
  await openApp(page, joined.member);
  await openConnections(page);
  await connectStrava(page, athlete);
  await page.getByText('just now', { exact: true }).waitFor();
  return { ...joined, athlete };
}

test('acceptance check 7: Strava sync', async ({ page }) => {
  const { challengeId, member } = await syncStravaRun(page);

  const secondSync = page.waitForResponse(
    response => response.url().endsWith('/sync') && response.ok(),
  );
  await tapButton(page, 'Sync Strava now');
  await secondSync;

  await tapButton(page, 'Back');
  await tapTab(page, 'Home');
  await tapButton(page, /^First 40K/);
  await expect(page.getByLabel('5.2 of 40 km', { exact: true })).toBeVisible();
  const days = await member.call('GET', `/challenges/${challengeId}/days`);
  expect(days.items).toMatchObject([
    { entries: [{ source: 'strava', value: 5.2 }] },
  ]);
});

test('a run deleted on Strava is removed, across an expired token', async ({
  page,
}) => {
  const { athlete, challengeId, member } = await syncStravaRun(page);
  await athlete.update({ activities: [] });
  await athlete.expireAccessToken();

  await tapButton(page, 'Sync Strava now');

  await expect.poll(() => fetchTotal(member, challengeId)).toBe(0);
});

test('a revoked Strava grant prompts for reconnection', async ({ page }) => {
  const { athlete, challengeId, member } = await syncStravaRun(page);
  await athlete.revokeGrant();
  await page.reload();
  await openConnections(page);
  await expect(page.getByText('Needs reconnecting')).toBeVisible();

  await connectStrava(page, athlete);

  await expect.poll(() => fetchTotal(member, challengeId)).toBe(5.2);
});

test('steps from the health store reach My days', async ({ page }) => {
  const { member } = await joinNewChallenge({
    title: 'Step It Up',
    kind: 'steps',
    goal: 100_000,
  });
  await openApp(page, member);

  await tapButton(page, 'Set up sync');
  await tapButton(page, 'Connect Health Connect');
  await page.getByText('just now', { exact: true }).waitFor();

  await tapButton(page, 'Back');
  await tapButton(page, /^Step It Up/);
  await tapButton(page, 'My days');
  await expect(page.getByText('Phone health data')).toBeVisible();
});

test('acceptance check 8: offline logging', async ({ page, context }) => {
  const { challengeId, member } = await joinNewChallenge(READING);
  await openApp(page, member, `/challenge/${challengeId}`);
  await page.getByRole('button', { name: 'Log entry' }).waitFor();
  const badge = page
    .getByText('Pending', { exact: true })
    .filter({ visible: true });

  await context.setOffline(true);
  await logAmount(page, '25');
  await expect(badge).toBeVisible();
  await context.setOffline(false);

  await expect(badge).toBeHidden();
  await expect(page.getByLabel('25 of 300 min', { exact: true })).toBeVisible();
});

test('a cold start without the server keeps the cache and the queue', async ({
  page,
}) => {
  const { challengeId, member } = await joinNewChallenge(READING);
  const apiPattern = `${getStackUrls().apiUrl}/**`;
  await openApp(page, member);
  await tapButton(page, /^Ten Pages/);
  await page.waitForFunction(
    `Object.values(localStorage).join().includes('finalAt')`,
  );
  await page.route(apiPattern, route => route.abort());
  await logAmount(page, '25');
  await page.getByText('Pending', { exact: true }).last().waitFor();

  await page.reload();
  await expect(page.getByText('1 waiting')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ten Pages/ })).toBeVisible();
  await page.unroute(apiPattern);

  await expect.poll(() => fetchTotal(member, challengeId)).toBe(25);
});

test("a colleague's entry changes an open leaderboard", async ({ page }) => {
  const { challengeId, hrAdmin, member } = await joinNewChallenge(READING);
  const colleague = await addMember(hrAdmin, { alias: 'CalmOwl' });
  await joinChallenge(colleague, challengeId);
  await openApp(page, member, `/challenge/${challengeId}`);
  await page.getByRole('tab', { name: 'People' }).waitFor();
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .waitFor({ state: 'hidden' });

  await putEntry(colleague, challengeId, 45);

  await expect(
    page.getByRole('button', { name: /1st.*CalmOwl.*45 min/ }),
  ).toBeVisible();
});
