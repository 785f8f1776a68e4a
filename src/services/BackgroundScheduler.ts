export interface BackgroundScheduler {
  /** Runs `task` periodically in the background, when the system allows it. */
  schedule(task: () => Promise<void>): Promise<void>;
  cancel(): Promise<void>;
}
