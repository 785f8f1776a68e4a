import type { Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { captureScreen } from './captureScreen';
import { tapButton } from './steps';

export const LIST_STATES = ['empty', 'loading', 'error', 'offline'] as const;

export async function openOrganization(
  page: Page,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const name of [/^Organization/, ...buttonNames]) {
    await tapButton(page, name);
  }
}

/** Captures the screen that `buttonNames` lead to from Organization. */
export function captureAdminScreen(
  name: string,
  buttonNames: (string | RegExp)[],
  {
    arrange,
    act,
    ...options
  }: Pick<Parameters<typeof captureScreen>[1], 'states' | 'dataPath'> & {
    /** Creates what the screen lists, except in the empty state. */
    arrange?: (hrAdmin: TestAccount) => Promise<unknown>;
    act?: (page: Page) => Promise<unknown>;
  } = {},
): void {
  captureScreen(name, {
    ...options,
    login: 'hr',
    open: async (page, { state, account }) => {
      if (state !== 'empty') {
        await arrange?.(account!);
      }
      await openOrganization(page, ...buttonNames);
      await act?.(page);
    },
  });
}
