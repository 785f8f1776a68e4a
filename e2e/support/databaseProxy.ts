import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { URL } from 'node:url';
import { LOOPBACK_HOST } from '../../dev/stack/ports';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  /** The URL of the same database, through the proxy. */
  databaseUrl: string;
  /** Closes the open connections, and each new one until `restore`. */
  cut(): void;
  restore(): void;
  stop(): Promise<void>;
}

/** Starts a TCP proxy on a loopback port that simulates a database outage. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = connect({
      host: hostname,
      port: Number(port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const cut = (): void => {
    isCut = true;
    clients.forEach(client => client.destroy());
  };
  return {
    databaseUrl: proxyUrl.toString(),
    cut,
    restore() {
      isCut = false;
    },
    async stop() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
