import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Calls `readValue` until its result is truthy, and returns that result. */
export async function waitForValue<Value>(
  description: string,
  timeoutMs: number,
  readValue: () => Promise<Value | false | undefined>,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting for ${description}.`,
  );
}
