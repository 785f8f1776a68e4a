import type { Page } from '@playwright/test';
import type { TestAccount } from './accounts';
import { captureScreen } from './captureScreen';
import { openOrganization } from './steps';

export const LIST_STATES = ['empty', 'loading', 'error', 'offline'] as const;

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
