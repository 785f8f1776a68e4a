import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports';

export interface LoopbackServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts an HTTP server on `port`, or on any free port for 0. */
export async function startLoopbackServer(
  port: number,
  listener: RequestListener,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
