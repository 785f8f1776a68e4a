import type { AuthorizationBrowser } from '../../src/services/AuthorizationBrowser';
import type { Connectivity } from '../../src/services/Connectivity';
import { browser, type BrowserEventListener } from './browser';

/**
 * Overrides fields of `fake` with the JSON object in the page's local storage
 * under `fake:<name>`, such as `{"access":"denied"}` for `healthSource`.
 */
export function applyStoredFields<Fake extends object>(
  name: string,
  fake: Fake,
): Fake {
  const json = browser.localStorage.getItem(`fake:${name}`);
  return Object.assign(fake, JSON.parse(json ?? '{}'));
}

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(browser.navigator.onLine);
    browser.addEventListener('online', reportState);
    browser.addEventListener('offline', reportState);
    reportState();
    return () => {
      browser.removeEventListener('online', reportState);
      browser.removeEventListener('offline', reportState);
    };
  },
};

let consentWindow: { close(): void } | null = null;

/** Opens the fake Strava's consent page in a pop-up, which posts the redirect back. */
export const previewAuthorizationBrowser: AuthorizationBrowser = {
  async open(authorizationUrl) {
    consentWindow = browser.open(
      authorizationUrl,
      'consent',
      'width=420,height=480',
    );
  },

  onRedirect(listener) {
    const handleMessage: BrowserEventListener = ({ data, source }) => {
      if (source === consentWindow && data?.redirectUrl) {
        consentWindow?.close();
        listener(data.redirectUrl);
      }
    };
    browser.addEventListener('message', handleMessage);
    return () => browser.removeEventListener('message', handleMessage);
  },
};
