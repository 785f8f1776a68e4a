/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class SerialExecutor {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Starts `task` once every earlier task has settled. */
  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
