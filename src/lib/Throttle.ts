/** Staggers the requests of phones that receive the same event. */
const MAX_JITTER_MS = 400;

/** Coalesces calls by key, so that each key runs at most once per interval. */
export class Throttle {
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly lastRunTimes = new Map<string, number>();

  /** Runs `task` as soon as `intervalMs` has passed since `key` last ran. */
  schedule(key: string, intervalMs: number, task: () => unknown): void {
    if (this.timers.has(key)) {
      return;
    }
    const nextRunTime = (this.lastRunTimes.get(key) ?? 0) + intervalMs;
    const delayMs = Math.min(Math.max(nextRunTime - Date.now(), 0), intervalMs);
    const timer = setTimeout(
      () => {
        this.timers.delete(key);
        this.lastRunTimes.set(key, Date.now());
        task();
      },
      delayMs + Math.random() * MAX_JITTER_MS,
    );
    this.timers.set(key, timer);
  }

  cancelAll(): void {
    this.timers.forEach(timer => clearTimeout(timer));
    this.timers.clear();
  }
}
