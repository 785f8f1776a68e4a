import { expect, test, type Page } from '@playwright/test';
import {
  createAccount,
  createEmailAddress,
  createHrAdmin,
  createInvite,
  queryDatabase,
} from '../support/accounts';
import { openApp } from '../support/app';
import {
  createOrganization,
  openOrganization,
  signUp,
  tapButton,
  tapTab,
} from '../support/steps';

const DAY_MS = 24 * 60 * 60 * 1000;

async function submitInviteCode(page: Page, code: string) {
  await page.getByLabel('Invite code').fill(code);
  await tapButton(page, 'Continue');
}

test('acceptance check 1: organization creation', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);

  await createOrganization(page, 'Acme Ops');

  await tapTab(page, 'Profile');
  await expect(page.getByText('HR admin', { exact: true })).toBeVisible();
  await expect(page.getByText('Trial, 14 days left')).toBeVisible();
  const { organization } = await account.call('GET', '/me');
  expect(organization).toMatchObject({ name: 'Acme Ops', planStatus: 'trial' });
  expect(
    (Date.parse(organization.trialEndsAt) - Date.now()) / DAY_MS,
  ).toBeCloseTo(14);
});

test('acceptance check 2: joining with a valid code', async ({
  page,
  browser,
}) => {
  const hrAdmin = await createHrAdmin();
  await hrAdmin.call('POST', '/teams', { name: 'Sales' });
  const invite = await createInvite(hrAdmin);
  await openApp(page, await createAccount());

  await submitInviteCode(page, invite.code.toLowerCase());
  await page.getByLabel('Alias').fill('BlueFox');
  await tapButton(page, 'Team: Choose your team');
  await page.getByRole('radio', { name: 'Sales' }).click();
  await tapButton(page, 'Join');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const hrPage = await browser.newPage();
  await openApp(hrPage, hrAdmin);
  await openOrganization(hrPage);
  await tapButton(hrPage, /^Members/);
  await expect(hrPage.getByRole('button', { name: /BlueFox/ })).toContainText(
    'Sales',
  );
  const invites = await hrAdmin.call('GET', '/invites');
  expect(invites.items).toMatchObject([{ uses: invite.uses + 1 }]);
  await hrPage.close();
});

test('acceptance check 3: rejecting an expired code', async ({ page }) => {
  const { code } = await createInvite(await createHrAdmin());
  await queryDatabase(
    sql =>
      sql`UPDATE invites SET expires_at = now() - interval '1 minute' WHERE code = ${code}`,
  );
  const account = await createAccount();
  await openApp(page, account);

  await submitInviteCode(page, code);

  await expect(page.getByText('Code not found or expired')).toBeVisible();
  expect(await account.call('GET', '/me')).toMatchObject({ member: null });
});

test('an invite link is kept while an account is created', async ({ page }) => {
  const { code } = await createInvite(await createHrAdmin());
  await openApp(page, undefined, `/invite/${code}`);

  await signUp(page, createEmailAddress());
  await tapButton(page, 'Continue');

  await expect(
    page.getByRole('heading', { name: 'Join Acme Ops' }),
  ).toBeVisible();
});
