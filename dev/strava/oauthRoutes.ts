import { createConsentPage, createRedirectPage } from './consentPage';
import {
  getEpochSeconds,
  type FakeStravaState,
  type Grant,
} from './fakeStravaState';
import {
  createErrorResponse,
  createFailureResponse,
  createJsonResponse,
  type StravaResponse,
  type StravaRoutes,
} from './stravaResponses';

export interface StravaCredentials {
  clientId: string;
  clientSecret: string;
}

function serializeGrant(grant: Grant): Record<string, unknown> {
  return {
    token_type: 'Bearer',
    access_token: grant.accessToken,
    refresh_token: grant.refreshToken,
    expires_at: grant.expiresAt,
    expires_in: grant.expiresAt - getEpochSeconds(),
    scope: grant.scope.replace(/,/g, ' '),
  };
}

export function createOauthRoutes(
  state: FakeStravaState,
  { clientId, clientSecret }: StravaCredentials,
): StravaRoutes {
  const invalidClient = createErrorResponse(400, 'Application', 'client_id');

  function exchangeCode(code: string): StravaResponse {
    const grant = state.exchangeCode(code);
    if (!grant) {
      return createErrorResponse(400, 'AuthorizationCode', 'code');
    }
    return createJsonResponse({
      ...serializeGrant(grant),
      athlete: { id: grant.athleteId, id_str: String(grant.athleteId) },
    });
  }

  function refreshGrant(refreshToken: string): StravaResponse {
    const grant = state.findGrant('refreshToken', refreshToken);
    if (!grant) {
      return createErrorResponse(400, 'RefreshToken', 'refresh_token');
    }
    const { failure } = state.getAthlete(grant.athleteId);
    if (failure) {
      return createFailureResponse(failure);
    }
    state.renewGrant(grant);
    return createJsonResponse(serializeGrant(grant));
  }

  return {
    'GET /oauth/mobile/authorize': ({ parameters }) =>
      parameters.get('client_id') === clientId
        ? createConsentPage()
        : invalidClient,

    'POST /oauth/mobile/authorize': ({ parameters }) => {
      const redirectUrl = new URL(parameters.get('redirect_uri') ?? '');
      redirectUrl.searchParams.set('state', parameters.get('state') ?? '');
      if (parameters.get('decision') === 'authorize') {
        const scope = parameters.has('share_activities')
          ? `read,${parameters.get('scope')}`
          : 'read';
        const athleteId = Number(parameters.get('athlete_id'));
        const code = state.createCode({ athleteId, scope });
        redirectUrl.searchParams.set('code', code);
        redirectUrl.searchParams.set('scope', scope);
      } else {
        redirectUrl.searchParams.set('error', 'access_denied');
      }
      return createRedirectPage(redirectUrl);
    },

    'POST /oauth/token': ({ parameters }) => {
      if (
        parameters.get('client_id') !== clientId ||
        parameters.get('client_secret') !== clientSecret
      ) {
        return invalidClient;
      }
      return parameters.get('grant_type') === 'refresh_token'
        ? refreshGrant(parameters.get('refresh_token') ?? '')
        : exchangeCode(parameters.get('code') ?? '');
    },

    'POST /oauth/revoke': ({ parameters, authorization }) => {
      if (authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) {
        return createErrorResponse(401, 'Application', 'client_id');
      }
      const token = parameters.get('token') ?? '';
      const grant =
        state.findGrant('refreshToken', token) ??
        state.findGrant('accessToken', token);
      if (grant) {
        if (state.getAthlete(grant.athleteId).failure === 'outage') {
          return createFailureResponse('outage');
        }
        state.revokeGrant(grant.athleteId);
      }
      return { status: 200 };
    },
  };
}
