import { test as base, expect } from '@playwright/test';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/stack/database';
import { queryDatabase } from '../support/accounts';
import { openApp } from '../support/app';
import { joinNewChallenge, logAmount } from '../support/challenges';
import {
  startDatabaseProxy,
  type DatabaseProxy,
} from '../support/databaseProxy';
import { startStack } from '../support/stack';
import { getStackUrls, publishStackUrls } from '../support/stackUrls';

const test = base.extend<{ databaseProxy: DatabaseProxy }>({
  /**
   * Points this worker at a stack of its own, whose server is behind the proxy.
   * It has its own database too, or it would take the shared server's jobs.
   */
  async databaseProxy({}, provide) {
    const sharedUrls = getStackUrls();
    const databaseUrl = await createTemporaryDatabase('tallywell_outage');
    const proxy = await startDatabaseProxy(databaseUrl);
    const stack = await startStack(databaseUrl, {
      DATABASE_URL: proxy.databaseUrl,
      // The outage makes the server log errors, which are expected here.
      RUST_LOG: 'off',
    });

    await provide(proxy);

    publishStackUrls(sharedUrls);
    await stack.stop();
    await proxy.stop();
    await dropDatabase(databaseUrl);
  },
});

test('an entry logged during a database outage is stored once after it', async ({
  page,
  databaseProxy,
}) => {
  const { challengeId, member } = await joinNewChallenge({
    title: 'Ten Pages',
    kind: 'reading',
    goal: 300,
  });
  await openApp(page, member, `/challenge/${challengeId}`);
  await page.getByRole('button', { name: 'Log entry' }).waitFor();
  const badge = page
    .getByText('Pending', { exact: true })
    .filter({ visible: true });

  databaseProxy.cut();
  const [refusal] = await Promise.all([
    page.waitForResponse('**/entries'),
    logAmount(page, '25'),
  ]);
  expect(refusal.status()).toBe(503);
  expect(refusal.headers()['retry-after']).toBe('5');
  await expect(badge).toBeVisible();
  databaseProxy.restore();

  await expect(badge).toBeHidden();
  await expect(page.getByLabel('25 of 300 min', { exact: true })).toBeVisible();
  const challenge = await member.call('GET', `/challenges/${challengeId}`);
  expect(challenge.participation.total).toBe(25);
  const entries = await queryDatabase(
    sql => sql`SELECT id FROM activity_entries`,
  );
  expect(entries).toHaveLength(1);
});
