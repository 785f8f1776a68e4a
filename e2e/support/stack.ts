import path from 'node:path';
import { startStaticPreview } from '../../dev/preview/server';
import { buildServer, PROJECT_DIRECTORY } from '../../dev/stack/serverProcess';
import { startBackend } from '../../dev/stack/startBackend';
import { publishStackUrls } from './stackUrls';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/e2e');
export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

interface Stack {
  stop(): Promise<void>;
}

/**
 * Starts the real server and the bundled preview, and publishes their URLs.
 * `environment` overrides the server's variables.
 */
export async function startStack(
  databaseUrl: string,
  environment?: Record<string, string>,
): Promise<Stack> {
  const backend = await startBackend({
    binaryPath: await buildServer(),
    databaseUrl,
    reportDirectory: path.join(OUTPUT_DIRECTORY, 'reports'),
    environment,
  });
  const { apiUrl, controlUrl } = backend.urls;
  const preview = await startStaticPreview({
    port: 0,
    directory: PREVIEW_DIRECTORY,
    settings: { apiUrl, controlUrl },
  });
  publishStackUrls({ ...backend.urls, previewUrl: preview.url });

  return {
    async stop() {
      await Promise.all([preview.stop(), backend.stop()]);
    },
  };
}
