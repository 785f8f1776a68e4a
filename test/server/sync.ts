import dayjs from 'dayjs';
import type {
  ServerConnections,
  StravaAuthorization,
  StravaTokens,
} from '../../src/api/connections';
import type { SyncSummary, SyncWindow } from '../../src/api/sync';
import { getToday } from '../../src/lib/dates';
import { createProblem, type Router } from './Router';

/** The parameters of a redirect from Strava that the server accepts. */
export const STRAVA_AUTHORIZATION: StravaAuthorization = {
  code: 'code',
  scope: 'read,activity:read',
  state: 'state',
};

/** The server's side of syncing, with a Strava grant behind it. */
export class SyncState {
  windows: SyncWindow[] = [];
  /** The items that the next syncs skip. */
  skipped: SyncSummary['skipped'] = [];
  connections: ServerConnections = {
    isStravaAvailable: true,
    healthStore: { status: 'disconnected', lastSyncAt: null },
    strava: { status: 'disconnected', lastSyncAt: null },
  };
  /** The only tokens that Strava accepts; null once the grant is revoked. */
  stravaTokens: StravaTokens | null = null;
  private issuedCount = 0;

  /** Adds a window that covers only today. */
  addWindow(kind: SyncWindow['kind']): void {
    this.windows.push({
      challengeId: `challenge-${this.windows.length + 1}`,
      kind,
      from: getToday(),
      to: getToday(),
    });
  }

  issueStravaTokens(): StravaTokens {
    this.issuedCount += 1;
    this.stravaTokens = {
      accessToken: `strava-access-${this.issuedCount}`,
      refreshToken: `strava-refresh-${this.issuedCount}`,
      expiresAt: dayjs().add(6, 'hour').toISOString(),
    };
    return this.stravaTokens;
  }

  expireStravaAccessToken(): void {
    this.stravaTokens &&= { ...this.stravaTokens, accessToken: 'expired' };
  }
}

function registerStravaRoutes(router: Router, state: SyncState): void {
  router.route('post', '/strava/authorize', () => ({
    authorizationUrl: 'https://strava.example/authorize',
  }));
  router.route('post', '/strava/token', ({ body }) => {
    if (!body.scope.includes('activity:read')) {
      throw createProblem(409, 'stravaScopeMissing', {
        detail: 'Allow Tallywell to view your activities.',
      });
    }
    state.connections.strava.status = 'connected';
    return state.issueStravaTokens();
  });
  router.route('post', '/strava/refresh', ({ body }) => {
    if (body.refreshToken !== state.stravaTokens?.refreshToken) {
      state.connections.strava.status = 'error';
      throw createProblem(409, 'stravaRefreshTokenRefused');
    }
    return state.issueStravaTokens();
  });
  router.route('post', '/strava/disconnect', () => {
    state.connections.strava.status = 'disconnected';
    state.stravaTokens = null;
  });
}

export function registerSyncRoutes(router: Router): SyncState {
  const state = new SyncState();
  registerStravaRoutes(router, state);

  router.route('get', '/connections', () => state.connections);
  router.route('put', '/connections/healthStore', ({ body }) => {
    state.connections.healthStore.status = body.status;
    return state.connections;
  });
  router.route('get', '/sync/windows', () => ({ items: state.windows }));
  router.route('post', '/sync', ({ body }) => {
    const isStrava = body.source === 'strava';
    if (isStrava && body.accessToken !== state.stravaTokens?.accessToken) {
      throw createProblem(409, 'stravaAccessTokenRefused');
    }
    return {
      storedCount: isStrava ? 0 : (body.items?.length ?? 0),
      unchangedCount: 0,
      deletedCount: 0,
      skipped: state.skipped,
      syncedAt: new Date().toISOString(),
    };
  });
  return state;
}
