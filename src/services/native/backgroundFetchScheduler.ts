import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../BackgroundScheduler';

const MIN_INTERVAL_MINUTES = 60;

async function runTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundFetchScheduler: BackgroundScheduler = {
  async schedule(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },

  async cancel() {
    await BackgroundFetch.stop();
  },
};

/** Registers the task that Android runs while the app is terminated. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
