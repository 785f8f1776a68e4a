import type { PreviewSettings } from './settings';

interface BrowserGlobals {
  previewSettings: PreviewSettings;
  document: { getElementById(id: string): unknown };
  history: { replaceState(state: null, title: string, url: string): void };
  localStorage: {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
  };
  navigator: { language: string };
}

/**
 * The page's globals. They are typed here, not by TypeScript's DOM library,
 * which would let code for the phone compile against browser APIs.
 */
export const browser = globalThis as unknown as BrowserGlobals;
