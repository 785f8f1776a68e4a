import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../stack/loopbackServer';
import { createActivityRoutes } from './activityRoutes';
import { createControlRoutes } from './controlRoutes';
import { FakeStravaState } from './fakeStravaState';
import { createOauthRoutes, type StravaCredentials } from './oauthRoutes';
import { createSampleActivities, SAMPLE_ATHLETE_ID } from './sampleActivities';
import {
  createErrorResponse,
  type StravaResponse,
  type StravaRoutes,
} from './stravaResponses';

const CREDENTIALS: StravaCredentials = {
  clientId: '1000',
  clientSecret: 'fake-strava-client-secret',
};

interface FakeStravaOptions {
  /** 0 selects a free port. */
  port: number;
  /** Receives the deauthorization event after `POST /control/revoke`. */
  webhookUrl?: string;
}

export interface FakeStrava extends LoopbackServer {
  /** The environment variables that point the server at this instance. */
  serverEnvironment: Record<string, string>;
}

async function routeRequest(
  routes: StravaRoutes,
  request: IncomingMessage,
): Promise<StravaResponse> {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const handleRequest = routes[`${request.method} ${url.pathname}`];
  if (!handleRequest) {
    return createErrorResponse(404, 'resource', 'path');
  }
  const body = await text(request);
  const parameters = url.searchParams;
  if (request.headers['content-type']?.includes('x-www-form-urlencoded')) {
    new URLSearchParams(body).forEach((value, name) =>
      parameters.set(name, value),
    );
  }
  const { authorization = '' } = request.headers;
  return handleRequest({ parameters, authorization, body });
}

/** Starts a fake of Strava's OAuth and activity routes on loopback. */
export async function startFakeStrava({
  port,
  webhookUrl,
}: FakeStravaOptions): Promise<FakeStrava> {
  const state = new FakeStravaState();
  state.getAthlete(SAMPLE_ATHLETE_ID).activities = createSampleActivities();
  const routes = {
    ...createOauthRoutes(state, CREDENTIALS),
    ...createActivityRoutes(state),
    ...createControlRoutes(state, webhookUrl),
  };

  const server = await startLoopbackServer(port, (request, response) => {
    routeRequest(routes, request).then(
      ({ status, headers, body }) =>
        response.writeHead(status, headers).end(body),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });

  return {
    ...server,
    serverEnvironment: {
      STRAVA_CLIENT_ID: CREDENTIALS.clientId,
      STRAVA_CLIENT_SECRET: CREDENTIALS.clientSecret,
      STRAVA_API_URL: `${server.url}/api/v3`,
      STRAVA_OAUTH_URL: `${server.url}/oauth`,
    },
  };
}
