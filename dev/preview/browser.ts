import type { PreviewSettings } from './settings';

export type BrowserEventListener = (event: {
  data?: { redirectUrl?: string };
  source?: unknown;
}) => void;

interface BrowserGlobals {
  addEventListener(type: string, listener: BrowserEventListener): void;
  removeEventListener(type: string, listener: BrowserEventListener): void;
  open(url: string, name: string, features: string): { close(): void } | null;
  previewSettings: PreviewSettings;
  MutationObserver: new (listener: () => void) => {
    observe(target: unknown, options: { attributeFilter: string[] }): void;
    disconnect(): void;
  };
  document: {
    documentElement: { style: { getPropertyValue(name: string): string } };
    getElementById(id: string): unknown;
  };
  history: { replaceState(state: null, title: string, url: string): void };
  localStorage: {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
  };
  navigator: { language: string; onLine: boolean };
}

/**
 * The page's globals. They are typed here, not by TypeScript's DOM library,
 * which would let code for the phone compile against browser APIs.
 */
export const browser = globalThis as unknown as BrowserGlobals;
