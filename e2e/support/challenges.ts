import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getRelativeDate } from '../../dev/demo/dates';
import {
  addMember,
  createHrAdmin,
  queryDatabase,
  type Json,
  type TestAccount,
} from './accounts';
import { tapButton } from './steps';

interface JoinedChallenge {
  challengeId: string;
  hrAdmin: TestAccount;
  /** BlueFox, who has consented and joined. */
  member: TestAccount;
}

/** Publishes an organization-wide challenge that is active unless `fields` differ. */
export async function publishChallenge(
  author: TestAccount,
  fields: {
    title: string;
    kind: string;
    goal: number;
    [name: string]: unknown;
  },
): Promise<Json> {
  const draft = await author.call('POST', '/challenges', {
    scope: 'org',
    scoring: 'total',
    startDate: getRelativeDate(-3),
    endDate: getRelativeDate(10),
    ...fields,
  });
  return author.call('POST', `/challenges/${draft.id}/publish`);
}

export async function joinChallenge(
  member: TestAccount,
  challengeId: string,
): Promise<void> {
  await member.call('POST', `/challenges/${challengeId}/join`);
}

/** Creates an organization with one challenge and one participant. */
export async function joinNewChallenge(
  fields: Parameters<typeof publishChallenge>[1],
): Promise<JoinedChallenge> {
  const hrAdmin = await createHrAdmin();
  const member = await addMember(hrAdmin, { alias: 'BlueFox' });
  const { id } = await publishChallenge(hrAdmin, fields);
  await member.call('PATCH', '/me', { hasConsented: true });
  await joinChallenge(member, id);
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

/** Moves the end date to yesterday, and starts every participation on the start date. */
export function endChallengeYesterday(challengeId: string): Promise<void> {
  return queryDatabase(async sql => {
    const [challenge] = await sql`
      UPDATE challenges SET end_date = ${getRelativeDate(-1)}
      WHERE id = ${challengeId}
      RETURNING start_date::text AS start`;
    await sql`
      UPDATE participations
      SET joined_spans = ARRAY[daterange(${challenge!.start}, NULL)]
      WHERE challenge_id = ${challengeId}`;
  });
}

/** Stores a manual entry for today through the API. */
export function putEntry(
  member: TestAccount,
  challengeId: string,
  value: number,
): Promise<unknown> {
  return member.call('PUT', '/entries', {
    clientId: randomUUID(),
    challengeId,
    date: getRelativeDate(0),
    value,
    recordedAt: new Date().toISOString(),
  });
}

/** Moves the challenge's dates back until its standings are final. */
export async function finalizeChallenge(challengeId: string): Promise<void> {
  await queryDatabase(
    sql => sql`
      UPDATE challenges
      SET start_date = start_date - 20, end_date = end_date - 20
      WHERE id = ${challengeId}`,
  );
}

/** Logs `amount` for today from Challenge detail. */
export async function logAmount(page: Page, amount: string): Promise<void> {
  await tapButton(page, 'Log entry');
  await page.getByLabel('Amount in').fill(amount);
  await tapButton(page, 'Save');
}
