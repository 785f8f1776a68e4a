import type { QueryClient } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { StoredDocument } from '../lib/StoredDocument';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppStore } from '../store';
import { sessionExpired, signedIn, signedOut } from '../store/sessionSlice';
import { ApiError, hasStatus } from './ApiError';
import type { Tokens } from './auth';
import type { Transport } from './transport';

/** An access token is refreshed this long before it expires. */
const EXPIRY_MARGIN_MS = 30_000;

type SignOutListener = () => Promise<void>;

interface SessionDependencies {
  /** Removes the data that the device stores without an account id. Never rejects. */
  clearDeviceData: () => Promise<void>;
  queryClient: QueryClient;
  secureStorage: KeyValueStorage;
  store: AppStore;
  transport: Transport;
}

function decodeClaims(accessToken: string): { sub: string; exp: number } {
  return jwtDecode(accessToken);
}

function createSessionEndedError(): ApiError {
  return new ApiError(401, { detail: 'The session ended during the request' });
}

/** Owns the tokens, and keeps the store's `session` state consistent with them. */
export class Session {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private readonly signOutListeners = new Set<SignOutListener>();
  private readonly storedTokens: StoredDocument<Tokens>;

  constructor(private readonly dependencies: SessionDependencies) {
    this.storedTokens = new StoredDocument(
      dependencies.secureStorage,
      'session',
      1,
    );
  }

  /** Resumes the stored session, unless one is active. */
  async restore(): Promise<void> {
    // The keychain is unreadable until the first unlock after a restart.
    const tokens = await this.storedTokens.read().catch(() => null);
    if (tokens && !this.tokens) {
      this.activateTokens(tokens);
    }
  }

  /** Starts a session, replacing the active one if there is one. */
  async start(tokens: Tokens): Promise<void> {
    if (this.hasOtherAccount(tokens.accessToken)) {
      await this.end(sessionExpired());
    }
    await this.storedTokens.write(tokens);
    if (!this.tokens) {
      // Work of the previous session can have finished after its end.
      await this.dependencies.clearDeviceData();
      this.dependencies.queryClient.clear();
    }
    this.activateTokens(tokens);
  }

  /** Returns an unexpired access token, or null when nobody is signed in. */
  async getAccessToken(): Promise<string | null> {
    if (!this.tokens) {
      return null;
    }
    const { accessToken } = this.tokens;
    const expiresAt = decodeClaims(accessToken).exp * 1000;
    return expiresAt - Date.now() > EXPIRY_MARGIN_MS
      ? accessToken
      : this.replaceAccessToken(accessToken);
  }

  /**
   * Returns a successor of `staleToken` for the same account. Concurrent
   * callers share one refresh, and a refused refresh ends the session.
   */
  async replaceAccessToken(staleToken: string): Promise<string> {
    const { tokens } = this;
    if (!tokens || this.accountId !== decodeClaims(staleToken).sub) {
      throw createSessionEndedError();
    }
    if (tokens.accessToken !== staleToken) {
      return tokens.accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Throws if an account other than that of `accessToken` is now signed in. */
  assertNoOtherAccount(accessToken: string): void {
    if (this.hasOtherAccount(accessToken)) {
      throw createSessionEndedError();
    }
  }

  /**
   * Adds a listener that removes an account's data from the device. It runs at
   * sign-out but not on expiry.
   */
  onSignOut(listener: SignOutListener): void {
    this.signOutListeners.add(listener);
  }

  async signOut(): Promise<void> {
    if (!this.tokens) {
      return;
    }
    await Promise.allSettled(
      [...this.signOutListeners].map(listener => listener()),
    );
    this.revokeOnServer();
    await this.end(signedOut());
  }

  private get accountId(): string | null {
    return this.tokens && decodeClaims(this.tokens.accessToken).sub;
  }

  private hasOtherAccount(accessToken: string): boolean {
    const { accountId } = this;
    return accountId !== null && accountId !== decodeClaims(accessToken).sub;
  }

  private activateTokens(tokens: Tokens): void {
    this.tokens = tokens;
    const accountId = decodeClaims(tokens.accessToken).sub;
    this.dependencies.store.dispatch(signedIn({ accountId }));
  }

  private async refreshTokens(current: Tokens): Promise<string> {
    const next = await this.dependencies
      .transport<Tokens>({
        method: 'post',
        template: '/auth/refresh',
        body: { refreshToken: current.refreshToken },
      })
      .catch(async error => {
        if (hasStatus(error, 401) && this.tokens === current) {
          await this.end(sessionExpired());
        }
        throw error;
      });
    if (this.tokens !== current) {
      throw createSessionEndedError();
    }
    this.tokens = next;
    await this.storedTokens.write(next);
    return next.accessToken;
  }

  /** Sign-out also works offline, so a failure here is ignored. */
  private revokeOnServer(): void {
    this.dependencies
      .transport({
        method: 'post',
        template: '/auth/logout',
        body: { refreshToken: this.tokens?.refreshToken },
      })
      .catch(() => undefined);
  }

  private async end(
    action: ReturnType<typeof signedOut | typeof sessionExpired>,
  ): Promise<void> {
    const { clearDeviceData, queryClient, store } = this.dependencies;
    this.tokens = null;
    store.dispatch(action);
    queryClient.clear();
    await Promise.all([this.storedTokens.remove(), clearDeviceData()]);
  }
}
