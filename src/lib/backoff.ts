const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay before a retry, which doubles with `failureCount`. The
 * jitter keeps phones that failed together from retrying together.
 */
export function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (limitMs / 2) * (1 + Math.random());
}
