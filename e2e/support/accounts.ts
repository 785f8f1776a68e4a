import { randomUUID } from 'node:crypto';
import { DEMO_TIME_ZONE, getRelativeTime } from '../../dev/demo/dates';
import {
  DEMO_PASSWORD,
  DEMO_PASSWORD_HASH,
  type Role,
} from '../../dev/demo/logins';
import { withDatabase, type Sql } from '../../dev/stack/database';
import { getStackUrls } from './stackUrls';

/** A signed-in account, for arranging a test's starting state. */
export interface TestAccount {
  email: string;
  tokens: { accessToken: string; refreshToken: string };
  /** Calls the API, and rejects unless the status is 2xx. */
  call: (method: string, path: string, body?: object) => Promise<Json>;
}

export type Json = ReturnType<typeof JSON.parse>;

async function callApi(
  accessToken: string | null,
  method: string,
  path: string,
  body?: object,
): Promise<Json> {
  const response = await fetch(getStackUrls().apiUrl + path, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return response.headers.get('Content-Type')?.includes('json')
    ? JSON.parse(text)
    : text;
}

/** For starting states that no route produces, such as an expired plan. */
export function queryDatabase<Result>(
  query: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  return withDatabase(getStackUrls().databaseUrl, query);
}

export function createEmailAddress(): string {
  return `person-${randomUUID().slice(0, 8)}@flows.example`;
}

export async function signIn(email: string): Promise<TestAccount> {
  const tokens = await callApi(null, 'POST', '/auth/login', {
    email,
    password: DEMO_PASSWORD,
  });
  return {
    email,
    tokens,
    call: (...request) => callApi(tokens.accessToken, ...request),
  };
}

/** Creates an account with DEMO_PASSWORD and no organization. */
export async function createAccount(): Promise<TestAccount> {
  const email = createEmailAddress();
  await queryDatabase(
    sql => sql`
      INSERT INTO auth.accounts (email, password_hash, created_at)
      VALUES (${email}, ${DEMO_PASSWORD_HASH}, now())`,
  );
  return signIn(email);
}

/** Creates an organization, and returns its HR admin. */
export async function createHrAdmin(
  organizationName = 'Acme Ops',
): Promise<TestAccount> {
  const account = await createAccount();
  await account.call('POST', '/organizations', {
    name: organizationName,
    timeZone: DEMO_TIME_ZONE,
  });
  return account;
}

export function createInvite(hrAdmin: TestAccount): Promise<Json> {
  return hrAdmin.call('POST', '/invites', {
    expiresAt: getRelativeTime(7),
    maxUses: 10,
  });
}

/** Adds a member to the organization of `hrAdmin`, creating the team if needed. */
export async function addMember(
  hrAdmin: TestAccount,
  options: { alias: string; teamName?: string; role?: Role },
): Promise<TestAccount> {
  const { alias, teamName = 'General', role = 'employee' } = options;
  const account = await createAccount();
  const { code } = await createInvite(hrAdmin);
  const { teams } = await account.call('POST', '/invites/lookup', { code });
  const team =
    teams.find(({ name }: { name: string }) => name === teamName) ??
    (await hrAdmin.call('POST', '/teams', { name: teamName }));
  const member = await account.call('POST', '/organizations/join', {
    code,
    alias,
    teamId: team.id,
    timeZone: DEMO_TIME_ZONE,
  });
  if (role !== 'employee') {
    await hrAdmin.call('PATCH', `/members/${member.id}`, { role });
  }
  return account;
}
