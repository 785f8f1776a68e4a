import type { Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { getStackUrls } from './stackUrls';

/** Writes a key of the preview's storage before the first load only. */
export async function presetStorage(
  page: Page,
  key: string,
  value: object,
): Promise<void> {
  const marker = JSON.stringify(`preset:${key}`);
  await page.addInitScript(`
    if (location.origin === ${JSON.stringify(getStackUrls().previewUrl)} && !localStorage.getItem(${marker})) {
      localStorage.setItem(${marker}, 'done');
      localStorage.setItem(${JSON.stringify(key)}, ${JSON.stringify(JSON.stringify({ version: 1, data: value }))});
    }`);
}

/** Opens the app, signed in as `account` if given. `path` acts as a deep link. */
export async function openApp(
  page: Page,
  account?: TestAccount,
  path = '/',
): Promise<void> {
  if (account) {
    await presetStorage(page, 'secure:session', account.tokens);
  }
  await page.goto(getStackUrls().previewUrl + path);
}

/** Reloads the app with only its session and preferences. */
export async function restartWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(`Object.keys(localStorage)
    .filter(key => key.startsWith('storage:') && key !== 'storage:preferences')
    .forEach(key => localStorage.removeItem(key))`);
  await page.reload();
}
