import type { RequestListener } from 'node:http';
import { createConnectMiddleware } from 'metro';
import sirv from 'sirv';
import {
  startLoopbackServer,
  type LoopbackServer,
} from '../stack/loopbackServer';
import {
  ENTRY_MODULE,
  buildPage,
  buildStylesheet,
  loadMetroConfig,
} from './build';
import type { PreviewSettings } from './settings';

interface PreviewOptions {
  /** The loopback port to listen on; 0 picks a free one. */
  port: number;
  /** The directory of the page's files. */
  directory: string;
  settings: PreviewSettings;
}

function createPageListener(options: PreviewOptions): RequestListener {
  const serveFile = sirv(options.directory, { dev: true, single: true });
  return (request, response) => {
    if (request.url === '/settings.js') {
      response.setHeader('Content-Type', 'text/javascript');
      response.end(`previewSettings = ${JSON.stringify(options.settings)};`);
    } else {
      serveFile(request, response);
    }
  };
}

/** Serves the output of `buildPreview`. */
export function startStaticPreview(
  options: PreviewOptions,
): Promise<LoopbackServer> {
  return startLoopbackServer(options.port, createPageListener(options));
}

/** Serves the preview through Metro, so that a reload shows the current source. */
export async function startLivePreview(
  options: PreviewOptions,
): Promise<LoopbackServer> {
  await buildPage(options.directory);
  const config = await loadMetroConfig();
  const metro = await createConnectMiddleware(
    { ...config, reporter: { update: () => undefined } },
    { watch: true },
  );
  const servePage = createPageListener(options);

  const server = await startLoopbackServer(
    options.port,
    async (request, response) => {
      if (request.url === '/app.js') {
        request.url = `/${ENTRY_MODULE}.bundle?platform=web&dev=true`;
        metro.metroServer.processRequest(request, response, () =>
          response.end(),
        );
        return;
      }
      if (request.url === '/styles.css') {
        await buildStylesheet(options.directory).catch(console.error);
      }
      servePage(request, response);
    },
  );

  return {
    url: server.url,
    async stop() {
      await Promise.all([server.stop(), metro.end()]);
    },
  };
}
