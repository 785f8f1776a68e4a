import { randomBytes } from 'node:crypto';

const ACCESS_TOKEN_LIFETIME_SECONDS = 6 * 3600;
const RENEWAL_WINDOW_SECONDS = 3600;

/** The fields of Strava's `SummaryActivity` that a sync can depend on. */
export interface StravaActivity {
  id: number;
  type: string;
  distance: number;
  start_date: string;
  sport_type?: string;
  start_date_local?: string;
  elapsed_time?: number;
}

export type StravaFailure = 'rateLimit' | 'outage' | 'inactiveApplication';

export interface Athlete {
  activities: StravaActivity[];
  /** The error that every request for this athlete receives. */
  failure: StravaFailure | null;
}

export interface Authorization {
  athleteId: number;
  scope: string;
}

export interface Grant extends Authorization {
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

export function getEpochSeconds(): number {
  return Math.floor(Date.now() / 1000);
}

function createToken(): string {
  return randomBytes(20).toString('hex');
}

function createTokens(): Omit<Grant, keyof Authorization> {
  return {
    accessToken: createToken(),
    refreshToken: createToken(),
    expiresAt: getEpochSeconds() + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

/** Athletes, authorization codes and grants, held in memory. */
export class FakeStravaState {
  private readonly athletes = new Map<number, Athlete>();
  private readonly authorizationsByCode = new Map<string, Authorization>();
  private readonly grantsByAthleteId = new Map<number, Grant>();

  /** Returns the athlete, creating one without activities if `id` is new. */
  getAthlete(id: number): Athlete {
    const athlete = this.athletes.get(id) ?? { activities: [], failure: null };
    this.athletes.set(id, athlete);
    return athlete;
  }

  createCode(authorization: Authorization): string {
    const code = createToken();
    this.authorizationsByCode.set(code, authorization);
    return code;
  }

  exchangeCode(code: string): Grant | undefined {
    const authorization = this.authorizationsByCode.get(code);
    if (!authorization) {
      return undefined;
    }
    this.authorizationsByCode.delete(code);
    const grant = { ...authorization, ...createTokens() };
    this.grantsByAthleteId.set(grant.athleteId, grant);
    return grant;
  }

  findGrant(
    field: 'accessToken' | 'refreshToken',
    token: string,
  ): Grant | undefined {
    return [...this.grantsByAthleteId.values()].find(
      grant => grant[field] === token,
    );
  }

  /** Replaces both tokens, but only in the access token's last hour or later. */
  renewGrant(grant: Grant): void {
    if (grant.expiresAt - getEpochSeconds() <= RENEWAL_WINDOW_SECONDS) {
      Object.assign(grant, createTokens());
    }
  }

  expireAccessToken(athleteId: number): void {
    const grant = this.grantsByAthleteId.get(athleteId);
    if (grant) {
      grant.expiresAt = getEpochSeconds() - 1;
    }
  }

  revokeGrant(athleteId: number): void {
    this.grantsByAthleteId.delete(athleteId);
  }
}
