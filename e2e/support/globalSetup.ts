import { execFileSync } from 'node:child_process';
import path from 'node:path';
import {
  DEMO_ORGANIZATION,
  EMPTY_ORGANIZATION,
  EXTREME_ORGANIZATION,
} from '../../dev/demo/demoOrganizations';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { startStaticPreview } from '../../dev/preview/server';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/stack/database';
import {
  buildServer,
  PROJECT_DIRECTORY,
  runServerCommand,
} from '../../dev/stack/serverProcess';
import { startBackend } from '../../dev/stack/startBackend';
import { publishStackUrls } from './stackUrls';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/e2e');
const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Metro runs in its own process, outside Playwright's module loader. */
function bundlePreview(): void {
  execFileSync('npx', ['tsx', 'dev/bundlePreview.ts', PREVIEW_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the real server on a new database, and returns the teardown. */
export default async function startStack(): Promise<() => Promise<void>> {
  const binaryPath = await buildServer();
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

  const backend = await startBackend({
    binaryPath,
    databaseUrl,
    reportDirectory: path.join(OUTPUT_DIRECTORY, 'reports'),
  });
  const { apiUrl, controlUrl } = backend.urls;
  const preview = await startStaticPreview({
    port: 0,
    directory: PREVIEW_DIRECTORY,
    settings: { apiUrl, controlUrl },
  });
  publishStackUrls({ ...backend.urls, previewUrl: preview.url });

  return async () => {
    await Promise.all([preview.stop(), backend.stop()]);
    await dropDatabase(databaseUrl);
  };
}
