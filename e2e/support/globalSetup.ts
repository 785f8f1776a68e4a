import { execFileSync } from 'node:child_process';
import {
  DEMO_ORGANIZATION,
  EMPTY_ORGANIZATION,
  EXTREME_ORGANIZATION,
} from '../../dev/demo/demoOrganizations';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/stack/database';
import {
  buildServer,
  PROJECT_DIRECTORY,
  runServerCommand,
} from '../../dev/stack/serverProcess';
import { PREVIEW_DIRECTORY, startStack } from './stack';

/** Metro runs in its own process, outside Playwright's module loader. */
function bundlePreview(): void {
  execFileSync('npx', ['tsx', 'dev/bundlePreview.ts', PREVIEW_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the real server on a new database, and returns the teardown. */
export default async function startSharedStack(): Promise<() => Promise<void>> {
  const binaryPath = await buildServer();
  // Keeps `startStack` from running Cargo again, here and in the workers.
  process.env.SERVER_BINARY = binaryPath;
  if (!process.env.REUSE_PREVIEW) {
    bundlePreview();
  }

  const databaseUrl = await createTemporaryDatabase('tallywell_e2e');
  await runServerCommand(binaryPath, databaseUrl, ['migrate']);
  await loadDemoData(binaryPath, databaseUrl, [
    DEMO_ORGANIZATION,
    EXTREME_ORGANIZATION,
    EMPTY_ORGANIZATION,
  ]);

  const stack = await startStack(databaseUrl);
  return async () => {
    await stack.stop();
    await dropDatabase(databaseUrl);
  };
}
