/** Runs one task at a time. All calls made during a run share the single run that follows it. */
export class CoalescingRunner<Result> {
  private lastRun: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<Result> | null = null;

  runTask(task: () => Promise<Result>): Promise<Result> {
    if (this.waitingRun === null) {
      const startTask = (): Promise<Result> => {
        this.waitingRun = null;
        return task();
      };
      this.waitingRun = this.lastRun.then(startTask, startTask);
      this.lastRun = this.waitingRun;
    }
    return this.waitingRun;
  }
}
