const REDIRECT_PATTERN = /^tallywell:\/\/[^/]*\/strava\?([^#]*)/;

interface StravaRedirect {
  /** Null when the member declined. */
  authorization: { code: string; scope: string; state: string } | null;
}

/** Parses Strava's OAuth redirect. Returns null for any other `url`. */
export function parseStravaRedirect(url: string): StravaRedirect | null {
  const query = REDIRECT_PATTERN.exec(url)?.[1];
  if (query === undefined) {
    return null;
  }
  const parameters = new URLSearchParams(query);
  const code = parameters.get('code');
  const state = parameters.get('state');
  const scope = parameters.get('scope') ?? '';
  return { authorization: code && state ? { code, scope, state } : null };
}
