import {
  getEpochSeconds,
  type FakeStravaState,
  type StravaActivity,
} from './fakeStravaState';
import {
  createErrorResponse,
  createFailureResponse,
  createJsonResponse,
  type StravaRoutes,
} from './stravaResponses';

const DEFAULT_PAGE_SIZE = 30;
/** Strava returns short pages before the last one, so every page here is short. */
const MAX_PAGE_SIZE = 3;

function getStartSeconds(activity: StravaActivity): number {
  return Date.parse(activity.start_date) / 1000;
}

function selectPage(
  activities: StravaActivity[],
  parameters: URLSearchParams,
): StravaActivity[] {
  const after = Number(parameters.get('after') ?? -Infinity);
  const before = Number(parameters.get('before') ?? Infinity);
  const page = Number(parameters.get('page') ?? 1);
  const pageSize = Math.min(
    Number(parameters.get('per_page') ?? DEFAULT_PAGE_SIZE),
    MAX_PAGE_SIZE,
  );
  return activities
    .filter(activity => {
      const startSeconds = getStartSeconds(activity);
      return startSeconds > after && startSeconds < before;
    })
    .sort((a, b) => getStartSeconds(b) - getStartSeconds(a))
    .slice((page - 1) * pageSize, page * pageSize);
}

export function createActivityRoutes(state: FakeStravaState): StravaRoutes {
  return {
    'GET /api/v3/athlete/activities': ({ parameters, authorization }) => {
      const accessToken = authorization.replace(/^Bearer /, '');
      const grant = state.findGrant('accessToken', accessToken);
      if (!grant || grant.expiresAt <= getEpochSeconds()) {
        return createErrorResponse(401, 'Athlete', 'access_token');
      }
      if (!grant.scope.includes('activity:read')) {
        return createErrorResponse(
          401,
          'AccessToken',
          'activity:read_permission',
          'missing',
        );
      }
      const { activities, failure } = state.getAthlete(grant.athleteId);
      return failure
        ? createFailureResponse(failure)
        : createJsonResponse(selectPage(activities, parameters));
    },
  };
}
