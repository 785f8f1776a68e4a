import { setTimeout as sleep } from 'node:timers/promises';
import { URL } from 'node:url';
import { withDatabase } from '../stack/database';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../stack/loopbackServer';

/** Longer than the app waits for `Billing`. */
const SLOW_RESPONSE_MS = 20_000;
const ALL_ORGANIZATIONS = '*';

/** When the trial and the subscription end, as intervals from now. */
const PLAN_INTERVALS = {
  trial: { trial: '14 days', subscription: null },
  active: { trial: '0 days', subscription: '1 year' },
  expired: { trial: '-1 day', subscription: null },
};

type Behavior = 'accept' | 'slow' | 'refuse';
/** Handles a request for one organization or all, and returns the HTTP status. */
type Route = (organizationId: string) => Promise<number>;

function createRoutes(databaseUrl: string): Record<string, Route> {
  const behaviors = new Map<string, Behavior>();

  function setPlan(status: keyof typeof PLAN_INTERVALS): Route {
    const { trial, subscription } = PLAN_INTERVALS[status];
    return async id => {
      await withDatabase(
        databaseUrl,
        sql => sql`
          UPDATE organizations
          SET trial_ends_at = now() + ${trial}::text::interval,
              subscription_ends_at = now() + ${subscription}::text::interval
          WHERE ${id} IN (id::text, ${ALL_ORGANIZATIONS})`,
      );
      return 204;
    };
  }

  function setBehavior(behavior: Behavior): Route {
    return async id => {
      behaviors.set(id, behavior);
      return 204;
    };
  }

  function applyBehavior(acceptRequest: Route): Route {
    return async id => {
      switch (behaviors.get(id) ?? behaviors.get(ALL_ORGANIZATIONS)) {
        case 'slow':
          return sleep(SLOW_RESPONSE_MS, 504, { ref: false });
        case 'refuse':
          return 402;
        default:
          return acceptRequest(id);
      }
    };
  }

  return {
    '/plan/trial': setPlan('trial'),
    '/plan/active': setPlan('active'),
    '/plan/expired': setPlan('expired'),
    '/behavior/accept': setBehavior('accept'),
    '/behavior/slow': setBehavior('slow'),
    '/behavior/refuse': setBehavior('refuse'),
    '/store/purchase': applyBehavior(setPlan('active')),
    '/store/restore': applyBehavior(async () => 204),
  };
}

/**
 * Starts the server behind the fake `Billing`. Every route takes a POST, and
 * applies to the `organizationId` in the query or else to all organizations.
 */
export function startControlServer(options: {
  port: number;
  databaseUrl: string;
}): Promise<LoopbackServer> {
  const routes = createRoutes(options.databaseUrl);

  return startLoopbackServer(options.port, (request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const route = routes[url.pathname];
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method !== 'POST' || !route) {
      const paths = Object.keys(routes).join('\n');
      response.writeHead(404).end(`POST to one of:\n${paths}\n`);
      return;
    }
    route(url.searchParams.get('organizationId') ?? ALL_ORGANIZATIONS).then(
      status => response.writeHead(status).end(),
      error => response.writeHead(500).end(String(error)),
    );
  });
}
