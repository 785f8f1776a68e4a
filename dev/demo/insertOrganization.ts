import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, getRelativeTime } from './dates';
import {
  generateMembers,
  HISTORY_DAY_COUNT,
  type DemoMember,
} from './demoMembers';
import type { DemoOrganization } from './demoOrganizations';
import { insertRows, type Transaction } from './insertRows';
import { DEMO_PASSWORD_HASH } from './logins';
import type { SeededRandom } from './SeededRandom';

const TRIAL_DAY_COUNT = 14;

export interface InsertedOrganization extends DemoOrganization {
  id: string;
  members: DemoMember[];
  teamIds: Record<string, string>;
}

/** Inserts an organization with its teams, accounts, members and one invite. */
export async function insertOrganization(
  sql: Transaction,
  random: SeededRandom,
  organization: DemoOrganization,
): Promise<InsertedOrganization> {
  const { hasChallenges } = organization;
  const organizationId = randomUUID();
  const createdDayOffset = hasChallenges ? -HISTORY_DAY_COUNT - 7 : 0;
  const createdAt = getRelativeTime(createdDayOffset);
  const members = generateMembers(random, organization);
  const teamIds = Object.fromEntries(
    Object.keys(organization.teamSizes).map(name => [name, randomUUID()]),
  );

  await insertRows(sql, 'organizations', [
    {
      id: organizationId,
      name: organization.name,
      timeZone: DEMO_TIME_ZONE,
      headcount: hasChallenges ? Math.round(members.length * 1.25) : null,
      trialEndsAt: getRelativeTime(createdDayOffset + TRIAL_DAY_COUNT),
      subscriptionEndsAt: hasChallenges ? getRelativeTime(330) : null,
      createdAt,
    },
  ]);
  await insertRows(
    sql,
    'teams',
    Object.entries(teamIds).map(([name, id]) => ({
      id,
      organizationId,
      name,
      nameKey: name.toLowerCase(),
      createdAt,
    })),
  );
  await insertRows(
    sql,
    'auth.accounts',
    members.map(member => ({
      id: member.accountId,
      email: member.email,
      passwordHash: DEMO_PASSWORD_HASH,
      createdAt,
    })),
  );
  await insertRows(
    sql,
    'members',
    members.map(member => ({
      id: member.id,
      organizationId,
      accountId: member.accountId,
      teamId: teamIds[member.teamName]!,
      alias: member.alias,
      aliasKey: member.alias.toLowerCase(),
      avatar: member.avatar,
      role: member.role,
      timeZone: DEMO_TIME_ZONE,
      consentedAt: hasChallenges ? createdAt : null,
      joinedAt: createdAt,
    })),
  );
  if (hasChallenges) {
    await insertRows(sql, 'invites', [
      {
        organizationId,
        code: organization.inviteCode,
        expiresAt: getRelativeTime(90),
        maxUses: 250,
        uses: members.length - 1,
        createdAt,
      },
    ]);
  }
  return { ...organization, id: organizationId, members, teamIds };
}
