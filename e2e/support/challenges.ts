import type { Page } from '@playwright/test';
import {
  addMember,
  createHrAdmin,
  publishChallenge,
  type TestAccount,
} from './accounts';
import { tapButton } from './steps';

interface JoinedChallenge {
  challengeId: string;
  hrAdmin: TestAccount;
  /** BlueFox, who has consented and joined. */
  member: TestAccount;
}

/** Creates an organization with one challenge and one participant. */
export async function joinNewChallenge(
  fields: Parameters<typeof publishChallenge>[1],
): Promise<JoinedChallenge> {
  const hrAdmin = await createHrAdmin();
  const member = await addMember(hrAdmin, { alias: 'BlueFox' });
  const { id } = await publishChallenge(hrAdmin, fields);
  await member.call('PATCH', '/me', { hasConsented: true });
  await member.call('POST', `/challenges/${id}/join`);
  return { challengeId: id, hrAdmin, member };
}

/** Returns the id of the first challenge whose title starts with `title`. */
export async function findChallengeId(
  account: TestAccount,
  title: string,
  status = 'open',
): Promise<string> {
  const { items } = await account.call('GET', `/challenges?status=${status}`);
  return items.find((item: { title: string }) => item.title.startsWith(title))
    .id;
}

/** Logs `amount` for today from Challenge detail. */
export async function logAmount(page: Page, amount: string): Promise<void> {
  await tapButton(page, 'Log entry');
  await page.getByLabel('Amount in').fill(amount);
  await tapButton(page, 'Save');
}
