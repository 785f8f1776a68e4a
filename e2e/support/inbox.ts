import { expect } from '@playwright/test';
import type { InboxMessage } from '../../dev/inbox/startInbox';
import { getStackUrls } from './stackUrls';

/** Lists the mail to `address`, or all mail, newest first. */
export async function listMail(address = ''): Promise<InboxMessage[]> {
  const query = new URLSearchParams({ to: address });
  const response = await fetch(`${getStackUrls().inboxUrl}/messages?${query}`);
  return response.json();
}

/** Waits for mail to `address`, and returns the newest. */
export async function waitForMail(address: string): Promise<InboxMessage> {
  await expect.poll(() => listMail(address)).not.toHaveLength(0);
  return (await listMail(address))[0]!;
}
