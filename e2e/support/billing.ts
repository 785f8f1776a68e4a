import type { TestAccount } from './accounts';
import { getStackUrls } from './stackUrls';

/** Calls a route of the billing control server for the account's organization. */
export async function controlBilling(
  account: TestAccount,
  path: string,
): Promise<void> {
  const { organization } = await account.call('GET', '/me');
  const response = await fetch(
    `${getStackUrls().controlUrl}${path}?organizationId=${organization.id}`,
    { method: 'POST' },
  );
  if (!response.ok) {
    throw new Error(`POST ${path} returned ${response.status}`);
  }
}
