import dayjs from 'dayjs';
import type { Me } from '../../src/api/me';
import type { Schema } from '../../src/api/types';

export function createProfile(
  fields: Partial<Schema<'Profile'>> = {},
): Schema<'Profile'> {
  return {
    id: 'member-1',
    orgId: 'organization-1',
    alias: 'BlueFox',
    avatar: 'fox',
    role: 'employee',
    teamId: 'team-1',
    teamName: 'Sales',
    timeZone: 'UTC',
    isHidden: false,
    hasConsented: true,
    pushToken: null,
    startReminderEnabled: true,
    endReminderEnabled: true,
    startEmailEnabled: true,
    joinedAt: dayjs().subtract(5, 'day').toISOString(),
    ...fields,
  };
}

/** Returns an organization with nine days of its trial left. */
export function createOrganization(
  fields: Partial<Schema<'Organization'>> = {},
): Schema<'Organization'> {
  const trialEndsAt = dayjs()
    .add(9 * 24, 'hour')
    .toISOString();
  return {
    id: 'organization-1',
    name: 'Acme Ops',
    timeZone: 'UTC',
    headcount: null,
    planStatus: 'trial',
    planEndsAt: trialEndsAt,
    trialEndsAt,
    subscriptionEndsAt: null,
    subscriptionRequestedAt: null,
    createdAt: dayjs().subtract(5, 'day').toISOString(),
    ...fields,
  };
}

export function createMe(fields: Partial<Me> = {}): Me {
  return {
    accountId: 'account-1',
    email: 'member@example.com',
    hasPassword: true,
    member: createProfile(),
    organization: createOrganization(),
    ...fields,
  };
}
