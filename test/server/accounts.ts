import { Buffer } from 'node:buffer';
import { jwtDecode } from 'jwt-decode';
import type { Tokens } from '../../src/api/auth';
import type { Me } from '../../src/api/me';
import { createMe } from './fixtures';
import { createFieldProblem, createProblem, type Router } from './Router';

export const TEST_PASSWORD = 'correct horse battery';
export const EMAIL_CODE = '246810';
export const EMAIL_TOKEN = 'emailed-token';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

/** The one account of the in-memory server, and its session. */
export class Accounts {
  me: Me = createMe();
  password = TEST_PASSWORD;
  private issuedCount = 0;
  private firstValidAccessToken = 1;
  private firstValidRefreshToken = 1;

  issueTokens(lifetimeSeconds = ACCESS_TOKEN_LIFETIME_S): Tokens {
    const serial = ++this.issuedCount;
    const exp = Math.floor(Date.now() / 1000) + lifetimeSeconds;
    const claims = JSON.stringify({ sub: this.me.accountId, exp, serial });
    return {
      accessToken: `header.${Buffer.from(claims).toString('base64url')}.signature`,
      refreshToken: String(serial),
    };
  }

  endMembership(): void {
    Object.assign(this.me, { member: null, organization: null });
  }

  /** Refuses the access tokens issued so far. A refresh still succeeds. */
  expireAccessTokens(): void {
    this.firstValidAccessToken = this.issuedCount + 1;
  }

  /** Refuses every token issued so far. */
  revokeSession(): void {
    this.expireAccessTokens();
    this.firstValidRefreshToken = this.issuedCount + 1;
  }

  isAccessTokenValid(token: string): boolean {
    const { serial } = jwtDecode<{ serial: number }>(token);
    return serial >= this.firstValidAccessToken;
  }

  isRefreshTokenValid(token: string): boolean {
    return Number(token) >= this.firstValidRefreshToken;
  }
}

function checkEmailCode(code: string | null | undefined): void {
  if (code !== EMAIL_CODE) {
    throw createFieldProblem('code', 'That code is wrong or has expired.');
  }
}

function registerSessionRoutes(router: Router, accounts: Accounts): void {
  router.addGuard(({ url, accessToken }) => {
    const isValid = accessToken && accounts.isAccessTokenValid(accessToken);
    if (!url.startsWith('/auth/') && !isValid) {
      throw createProblem(401, 'unauthenticated');
    }
  });

  router.route('post', '/auth/login', ({ body }) => {
    if (
      body.email !== accounts.me.email ||
      body.password !== accounts.password
    ) {
      throw createProblem(401, 'invalidCredentials', {
        detail: 'Wrong e-mail address or password.',
      });
    }
    return accounts.issueTokens();
  });
  router.route('post', '/auth/magic', () => undefined);
  router.route('post', '/auth/magic/verify', ({ body }) => {
    if (body.token !== EMAIL_TOKEN) {
      checkEmailCode(body.code);
    }
    return { ...accounts.issueTokens(), hasPassword: accounts.me.hasPassword };
  });
  router.route('post', '/auth/refresh', ({ body }) => {
    if (!accounts.isRefreshTokenValid(body.refreshToken)) {
      throw createProblem(401, 'unauthenticated');
    }
    return accounts.issueTokens();
  });
  router.route('post', '/auth/logout', () => accounts.revokeSession());
}

export function registerAccountRoutes(router: Router): Accounts {
  const accounts = new Accounts();
  let requestedEmail = '';
  registerSessionRoutes(router, accounts);

  router.route('get', '/me', () => accounts.me);
  router.route('patch', '/me', ({ body }) => {
    Object.assign(accounts.me.member!, body);
    return accounts.me;
  });
  router.route('delete', '/me', () => accounts.revokeSession());
  router.route('put', '/me/password', ({ body }) => {
    if (body.currentPassword && body.currentPassword !== accounts.password) {
      throw createFieldProblem('currentPassword', 'That password is wrong.');
    }
    accounts.password = body.password;
    accounts.me.hasPassword = true;
  });
  router.route('post', '/me/email', ({ body }) => {
    requestedEmail = body.email;
  });
  router.route('post', '/me/email/verify', ({ body }) => {
    checkEmailCode(body.code);
    accounts.me.email = requestedEmail;
  });
  return accounts;
}
