import { randomUUID } from 'node:crypto';
import { getRelativeTime } from './dates';
import type { DemoChallenge } from './demoChallenges';
import type { InsertedOrganization } from './insertOrganization';
import { insertRows, type Transaction } from './insertRows';

const REACTIONS = ['clap', 'fire', 'muscle', 'heart', 'party'];
const CHEER_COUNT = 7;

/** Inserts HR's announcement of a challenge's start. */
export function insertAnnouncement(
  sql: Transaction,
  organization: InsertedOrganization,
  challenge: DemoChallenge,
  challengeId: string,
): Promise<void> {
  return insertRows(sql, 'announcements', [
    {
      id: randomUUID(),
      organizationId: organization.id,
      challengeId,
      authorId: organization.members.find(({ role }) => role === 'hr')!.id,
      authorRole: 'hr',
      text: `${challenge.title} starts today. Go at your own pace: every entry helps your team.`,
      publishAt: getRelativeTime(challenge.dayOffsets[0]),
    },
  ]);
}

/** Inserts cheers from teammates, with their inbox items, for each test login. */
export async function insertCheers(
  sql: Transaction,
  { id: organizationId, members }: InsertedOrganization,
): Promise<void> {
  const senders = members
    .filter(member => !member.isTestLogin)
    .slice(0, CHEER_COUNT);
  const recipients = members.filter(member => member.isTestLogin);
  const cheers = recipients.flatMap(recipient =>
    senders.map((sender, index) => ({
      id: randomUUID(),
      organizationId,
      senderId: sender.id,
      recipientId: recipient.id,
      reaction: REACTIONS[index % REACTIONS.length]!,
      createdAt: getRelativeTime(-index - 1),
    })),
  );
  await insertRows(sql, 'cheers', cheers);
  await insertRows(
    sql,
    'notifications',
    cheers.map(({ recipientId, ...cheer }) => ({
      ...cheer,
      memberId: recipientId,
      kind: 'cheer',
      isRead: cheer.createdAt < getRelativeTime(-2),
    })),
  );
}
