import type { BackendUrls } from '../../dev/stack/startBackend';

interface StackUrls extends BackendUrls {
  previewUrl: string;
}

/** Passes the URLs from the global setup to the worker processes. */
export function publishStackUrls(urls: StackUrls): void {
  process.env.STACK_URLS = JSON.stringify(urls);
}

export function getStackUrls(): StackUrls {
  return JSON.parse(process.env.STACK_URLS!);
}
