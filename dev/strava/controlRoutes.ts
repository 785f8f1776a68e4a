import {
  getEpochSeconds,
  type Athlete,
  type FakeStravaState,
} from './fakeStravaState';
import type { StravaRequest, StravaRoutes } from './stravaResponses';

const SUBSCRIPTION_ID = 1;

function getAthleteId({ parameters }: StravaRequest): number {
  return Number(parameters.get('athlete_id'));
}

async function sendDeauthorization(
  webhookUrl: string,
  athleteId: number,
): Promise<void> {
  await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      object_type: 'athlete',
      object_id: athleteId,
      aspect_type: 'update',
      updates: { authorized: 'false' },
      owner_id: athleteId,
      subscription_id: SUBSCRIPTION_ID,
      event_time: getEpochSeconds(),
    }),
  });
}

/** Routes that Strava does not have, for changing the athlete `athlete_id`. */
export function createControlRoutes(
  state: FakeStravaState,
  webhookUrl: string | undefined,
): StravaRoutes {
  return {
    'PATCH /control/athlete': request => {
      const changes = JSON.parse(request.body) as Partial<Athlete>;
      Object.assign(state.getAthlete(getAthleteId(request)), changes);
      return { status: 204 };
    },

    'POST /control/expire': request => {
      state.expireAccessToken(getAthleteId(request));
      return { status: 204 };
    },

    'POST /control/revoke': async request => {
      state.revokeGrant(getAthleteId(request));
      if (webhookUrl) {
        await sendDeauthorization(webhookUrl, getAthleteId(request));
      }
      return { status: 204 };
    },
  };
}
