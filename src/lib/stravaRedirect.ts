const REDIRECT_PATTERN = /^tallywell:\/\/[^/]*\/strava\?([^#]*)/;

export type StravaRedirect =
  | { isAuthorized: true; code: string; scope: string; state: string }
  | { isAuthorized: false };

/** Parses Strava's OAuth redirect. Returns null for any other `url`. */
export function parseStravaRedirect(url: string): StravaRedirect | null {
  const query = REDIRECT_PATTERN.exec(url)?.[1];
  if (query === undefined) {
    return null;
  }
  const parameters = new URLSearchParams(query);
  const code = parameters.get('code');
  const state = parameters.get('state');
  return code && state
    ? { isAuthorized: true, code, scope: parameters.get('scope') ?? '', state }
    : { isAuthorized: false };
}
