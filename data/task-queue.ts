/** Runs asynchronous tasks one at a time, in the order of the calls. A failure does not stop later tasks. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
