import { hasCode, isRefusal } from '../api/ApiError';
import {
  disconnectStrava,
  exchangeStravaCode,
  refreshStravaTokens,
  type StravaAuthorization,
  type StravaTokens,
} from '../api/connections';
import { syncStrava, type SyncSummary } from '../api/sync';
import type { StoredDocument } from '../lib/StoredDocument';
import type { AccountScope } from './AccountScope';

/** An access token is refreshed this long before it expires. */
const EXPIRY_MARGIN_MS = 5 * 60_000;

/** The problem codes after which only a new authorization helps. */
const GRANT_LOST_CODES = ['stravaRefreshTokenRefused', 'stravaScopeMissing'];
const ACCESS_TOKEN_REFUSED_CODE = 'stravaAccessTokenRefused';

export class StravaGrantLostError extends Error {
  override readonly name = 'StravaGrantLostError';
}

/** Holds the member's Strava tokens, which exist only in secure storage. */
export class StravaClient {
  private readonly storedTokens: StoredDocument<StravaTokens>;

  constructor(private readonly scope: AccountScope) {
    const { secureStorage } = scope.services;
    this.storedTokens = scope.createDocument('stravaTokens', 1, secureStorage);
  }

  async connect(authorization: StravaAuthorization): Promise<void> {
    const { api, signal } = this.scope;
    await this.storedTokens.write(
      await exchangeStravaCode(api, authorization, signal),
    );
  }

  /** Revokes the grant and erases the member's Strava entries. */
  async disconnect(): Promise<void> {
    const { api, signal } = this.scope;
    const refreshToken = await this.readRefreshToken();
    await disconnectStrava(api, refreshToken ?? null, signal);
    await this.storedTokens.remove();
  }

  /**
   * Revokes the grant of an account without a membership. The tokens are kept
   * only after a failure that a later call can retry.
   */
  async discardGrant(): Promise<void> {
    if ((await this.readRefreshToken()) === undefined) {
      return;
    }
    try {
      await this.disconnect();
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await this.storedTokens.remove();
    }
  }

  async readRefreshToken(): Promise<string | undefined> {
    return (await this.storedTokens.read())?.refreshToken;
  }

  /** Rejects with `StravaGrantLostError` if the member has to reconnect. */
  async sync(): Promise<SyncSummary> {
    const tokens = await this.storedTokens.read();
    if (!tokens) {
      throw new StravaGrantLostError('Secure storage holds no Strava tokens');
    }
    try {
      return await this.syncWithTokens(tokens);
    } catch (error) {
      if (hasCode(error, ACCESS_TOKEN_REFUSED_CODE, ...GRANT_LOST_CODES)) {
        throw new StravaGrantLostError('Strava refused the stored tokens');
      }
      throw error;
    }
  }

  /** Refreshes at most once: before the request, or after its refusal. */
  private async syncWithTokens(tokens: StravaTokens): Promise<SyncSummary> {
    const { api, signal } = this.scope;
    if (Date.parse(tokens.expiresAt) - Date.now() > EXPIRY_MARGIN_MS) {
      try {
        return await syncStrava(api, tokens.accessToken, signal);
      } catch (error) {
        if (!hasCode(error, ACCESS_TOKEN_REFUSED_CODE)) {
          throw error;
        }
      }
    }
    const newTokens = await refreshStravaTokens(
      api,
      tokens.refreshToken,
      signal,
    );
    // A new refresh token invalidates the old one, so it is saved before use.
    await this.storedTokens.write(newTokens);
    return syncStrava(api, newTokens.accessToken, signal);
  }
}
