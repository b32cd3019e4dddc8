type Cleanup = () => Promise<void>;

/** Ignores a failure: the commit is already stored, and garbage collection retries at launch. */
export function runCleanup(cleanup: Cleanup): Promise<void> {
  return cleanup().catch(() => undefined);
}

/** Defers the deletion of media while a backup, restore or report is using the files. */
export class MediaCleanupQueue {
  private suspensionCount = 0;
  private readonly pendingCleanups: Cleanup[] = [];

  get isSuspended(): boolean {
    return this.suspensionCount > 0;
  }

  /** Runs `cleanup` now, or when the last suspension ends. */
  scheduleCleanup(cleanup: Cleanup): Promise<void> {
    this.pendingCleanups.push(cleanup);
    return this.runPendingCleanups();
  }

  async suspendDuring<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    this.suspensionCount += 1;
    try {
      return await task();
    } finally {
      this.suspensionCount -= 1;
      await this.runPendingCleanups();
    }
  }

  private async runPendingCleanups(): Promise<void> {
    while (!this.isSuspended) {
      const cleanup = this.pendingCleanups.pop();
      if (!cleanup) return;
      await runCleanup(cleanup);
    }
  }
}
