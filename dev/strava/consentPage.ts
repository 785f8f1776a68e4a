import { SAMPLE_ATHLETE_ID } from './sampleActivities';
import type { StravaResponse } from './stravaResponses';

function createPage(content: string): StravaResponse {
  return {
    status: 200,
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
    body: `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake Strava</title>
<style>
  body { font: 16px/2.5 system-ui; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  label { display: block }
  button, input { font: inherit }
</style>
${content}
</html>`,
  };
}

/** The form posts to the page's own URL, which keeps the OAuth parameters. */
export function createConsentPage(): StravaResponse {
  return createPage(`<h1>Fake Strava</h1>
<form method="post">
  <label>Athlete ID <input name="athlete_id" value="${SAMPLE_ATHLETE_ID}"></label>
  <label><input type="checkbox" name="share_activities" checked> View data about your activities</label>
  <button name="decision" value="authorize">Authorize</button>
  <button name="decision" value="cancel">Cancel</button>
</form>`);
}

/**
 * A phone follows `redirectUrl` to the app. The browser preview cannot receive
 * a custom scheme, so its pop-up window passes the URL to its opener.
 */
export function createRedirectPage(redirectUrl: URL): StravaResponse {
  const literal = JSON.stringify(redirectUrl).replace(/</g, '\\u003c');
  return createPage(`<script>
  if (window.opener) {
    window.opener.postMessage({ redirectUrl: ${literal} }, '*');
  } else {
    location.replace(${literal});
  }
</script>`);
}
