import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import {
  addMember,
  createAccount,
  createEmailAddress,
  createHrAdmin,
  type TestAccount,
} from '../support/accounts';
import { openApp } from '../support/app';
import { waitForMail } from '../support/inbox';
import { enterEmailedCode, tapButton, tapTab } from '../support/steps';

const NEW_PASSWORD = 'lantern otter meadow';

async function signInWithPassword(page: Page, email: string, password: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Sign in');
}

async function openAccountScreen(page: Page): Promise<TestAccount> {
  const member = await addMember(await createHrAdmin(), { alias: 'BlueFox' });
  await openApp(page, member);
  await tapTab(page, 'Profile');
  await tapButton(page, 'Privacy and account');
  return member;
}

test('a magic link signs in', async ({ page }) => {
  const { email } = await createHrAdmin();
  await openApp(page);
  await page.getByLabel('Work e-mail').fill(email);
  await tapButton(page, 'E-mail me a sign-in link');
  const { text } = await waitForMail(email);

  await openApp(page, undefined, /\/sign-in\/[\w-]+/.exec(text)![0]);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a forgotten password is reset with an e-mailed code', async ({
  page,
}) => {
  const { email } = await createAccount();
  await openApp(page);

  await page.getByLabel('Work e-mail').fill(email);
  await tapButton(page, 'Forgot password?');
  await enterEmailedCode(page, email);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await signInWithPassword(page, email, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('the e-mail address changes once its code is entered', async ({
  page,
}) => {
  const member = await openAccountScreen(page);
  const email = createEmailAddress();

  await tapButton(page, /^E-mail address/);
  await page.getByLabel('New e-mail address').fill(email);
  await tapButton(page, 'Send code');
  await enterEmailedCode(page, email);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
  expect(await member.call('GET', '/me')).toMatchObject({ email });
});

test('the exported file holds the member’s data', async ({ page }) => {
  await openAccountScreen(page);
  const download = page.waitForEvent('download');

  await tapButton(page, /^Export my data/);

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'BlueFox',
  );
});

test('a deleted account cannot sign in', async ({ page }) => {
  const { email } = await openAccountScreen(page);

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await signInWithPassword(page, email, DEMO_PASSWORD);

  await expect(page.getByRole('alert')).toContainText('password');
});
