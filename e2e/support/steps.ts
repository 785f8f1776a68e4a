import type { Locator, Page } from '@playwright/test';
import { waitForMail } from './inbox';

export function tapButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Taps the first of the buttons whose name contains `name`. */
export function tapFirstButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Goes from any tab to an HR admin's Organization screen, then taps `buttonNames`. */
export async function openOrganization(
  page: Page,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await tapTab(page, 'Profile');
  for (const name of [/^Organization/, ...buttonNames]) {
    await tapButton(page, name);
  }
}

export function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(element =>
      (element as unknown as { scrollIntoView(): void }).scrollIntoView(),
    );
}

/** Goes from Welcome to Home, as the HR admin of a new organization. */
export async function createOrganization(
  page: Page,
  name: string,
): Promise<void> {
  await tapTab(page, 'I’m setting up');
  await page.getByLabel('Organization name').fill(name);
  await tapButton(page, 'Create organization');
}

export async function enterEmailedCode(
  page: Page,
  email: string,
): Promise<void> {
  const { text } = await waitForMail(email);
  const [code] = /(?<![\w-])\d{6}(?![\w-])/.exec(text)!;
  await page.getByLabel('6-digit code').fill(code);
}

/** Goes from Sign in to the offer of a password, for a new address. */
export async function verifyNewAddress(
  page: Page,
  email: string,
): Promise<void> {
  await tapButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await tapButton(page, 'Send code');
  await enterEmailedCode(page, email);
}

/** Goes from Sign in to Welcome, with a new account that has no password. */
export async function signUp(page: Page, email: string): Promise<void> {
  await verifyNewAddress(page, email);
  await tapButton(page, 'Not now');
}
