import { LOOPBACK_HOST } from './ports';

/**
 * Returns the server's variables for `listenAddress`, which lets a phone on the local network
 * reach it. The stack itself calls loopback at `port`, so an address that excludes it throws.
 */
export function getListenEnvironment(
  listenAddress: string | undefined,
  port: number,
): Record<string, string> {
  if (!listenAddress) {
    return {};
  }
  const validAddresses = [`0.0.0.0:${port}`, `${LOOPBACK_HOST}:${port}`];
  if (!validAddresses.includes(listenAddress)) {
    throw new Error(
      `LISTEN_ADDRESS is ${listenAddress}, but must be ${validAddresses.join(' or ')}.`,
    );
  }
  return { LISTEN_ADDRESS: listenAddress };
}
