import { mkdir } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { startControlServer } from '../billing/controlServer';
import { startInbox } from '../inbox/startInbox';
import { startFakeStrava } from '../strava/startFakeStrava';
import { findFreePort, getLoopbackUrl, LOOPBACK_HOST } from './ports';
import { startServerProcess } from './serverProcess';

const JWT_SECRET = 'development-only-secret-0123456789abcdef';
const STRAVA_WEBHOOK_SECRET = 'development-only-webhook-secret';

interface BackendOptions {
  binaryPath: string;
  databaseUrl: string;
  reportDirectory: string;
  /** An omitted port is any free one. */
  ports?: { api?: number; control?: number; inbox?: number; strava?: number };
  /** Variables for the server, which override the ones set here. */
  environment?: Record<string, string>;
}

export interface BackendUrls {
  apiUrl: string;
  controlUrl: string;
  databaseUrl: string;
  inboxUrl: string;
  stravaUrl: string;
}

export interface Backend {
  urls: BackendUrls;
  serverPid: number;
  stop(): Promise<void>;
}

/** Starts the server, configured with fake SMTP and Strava servers on loopback. */
export async function startBackend({
  binaryPath,
  databaseUrl,
  reportDirectory,
  ports = {},
  environment,
}: BackendOptions): Promise<Backend> {
  await mkdir(reportDirectory, { recursive: true });
  const apiPort = await findFreePort(ports.api);
  const apiUrl = getLoopbackUrl(apiPort);

  const inbox = await startInbox(ports.inbox ?? 0);
  const strava = await startFakeStrava({
    port: ports.strava ?? 0,
    webhookUrl: `${apiUrl}/strava/webhook/${STRAVA_WEBHOOK_SECRET}`,
  });
  const control = await startControlServer({
    port: ports.control ?? 0,
    databaseUrl,
  });
  const server = await startServerProcess(binaryPath, apiUrl, {
    DATABASE_URL: databaseUrl,
    JWT_SECRET,
    LISTEN_ADDRESS: `${LOOPBACK_HOST}:${apiPort}`,
    MAIL_FROM: 'Tallywell <no-reply@tallywell.example>',
    PUBLIC_URL: apiUrl,
    REPORT_STORE_URL: pathToFileURL(reportDirectory).href,
    SMTP_URL: inbox.smtpUrl,
    STRAVA_WEBHOOK_SECRET,
    ...strava.serverEnvironment,
    ...environment,
  });

  return {
    urls: {
      apiUrl,
      controlUrl: control.url,
      databaseUrl,
      inboxUrl: inbox.url,
      stravaUrl: strava.url,
    },
    serverPid: server.pid,
    async stop() {
      await server.stop();
      await Promise.all([inbox.stop(), strava.stop(), control.stop()]);
    },
  };
}
