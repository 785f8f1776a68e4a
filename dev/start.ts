// The entry point of `npm run dev`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DEMO_ORGANIZATION } from './demo/demoOrganizations';
import { isDemoDataLoaded, loadDemoData } from './demo/loadDemoData';
import { DEMO_PASSWORD, getDemoEmail, ROLES } from './demo/logins';
import { startLivePreview } from './preview/server';
import { createDatabaseIfMissing, getDatabaseUrl } from './stack/database';
import { getListenEnvironment } from './stack/listenAddress';
import { findFreePort, getLoopbackUrl } from './stack/ports';
import {
  buildServer,
  PROJECT_DIRECTORY,
  runServerCommand,
} from './stack/serverProcess';
import { startBackend, type BackendUrls } from './stack/startBackend';

const PORTS = {
  api: 3000,
  control: 3001,
  inbox: 3002,
  strava: 3003,
  preview: 8080,
  metro: 8081,
};

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/dev');

async function prepareDatabase(
  binaryPath: string,
  databaseUrl: string,
): Promise<void> {
  await runServerCommand(binaryPath, databaseUrl, ['migrate']);
  if (!(await isDemoDataLoaded(databaseUrl))) {
    console.log('Loading the demo data…');
    await loadDemoData(binaryPath, databaseUrl, [DEMO_ORGANIZATION]);
  }
}

function startPhoneBundler(): void {
  const metro = spawn(
    process.execPath,
    [
      path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'start',
      '--no-interactive',
      `--port=${PORTS.metro}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.on('exit', () => metro.kill());
}

function printSummary(previewUrl: string, urls: BackendUrls): void {
  const logins = ROLES.map(
    role => `  ${role.padEnd(17)}${getDemoEmail(DEMO_ORGANIZATION, role)}`,
  );
  console.log(`
Tallywell is running. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Metro (phone)    ${getLoopbackUrl(PORTS.metro)}
  API              ${urls.apiUrl}
  Mail inbox       ${urls.inboxUrl}
  Fake Strava      ${urls.stravaUrl}

Test logins, with the password ${DEMO_PASSWORD}

${logins.join('\n')}

Invite code: ${DEMO_ORGANIZATION.inviteCode}
`);
}

async function runDevelopmentStack(): Promise<void> {
  const environment = getListenEnvironment(
    process.env.LISTEN_ADDRESS,
    PORTS.api,
  );
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await Promise.all(Object.values(PORTS).map(port => findFreePort(port)));

  console.log('Building the server. The first build takes a few minutes.');
  const binaryPath = await buildServer();
  await prepareDatabase(binaryPath, databaseUrl);

  const backend = await startBackend({
    binaryPath,
    databaseUrl,
    reportDirectory: path.join(OUTPUT_DIRECTORY, 'reports'),
    ports: PORTS,
    environment,
  });
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  try {
    const { apiUrl, controlUrl } = backend.urls;
    startPhoneBundler();
    const preview = await startLivePreview({
      port: PORTS.preview,
      directory: path.join(OUTPUT_DIRECTORY, 'preview'),
      settings: { apiUrl, controlUrl },
    });
    printSummary(preview.url, backend.urls);
    await stopSignal;
  } finally {
    await backend.stop();
  }
}

runDevelopmentStack().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
