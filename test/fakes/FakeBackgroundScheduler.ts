import type { BackgroundScheduler } from '../../src/services/BackgroundScheduler';

/** Holds the task, which runs only when a test calls it. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  task: (() => Promise<void>) | null = null;

  async schedule(task: () => Promise<void>): Promise<void> {
    this.task = task;
  }

  async cancel(): Promise<void> {
    this.task = null;
  }
}
