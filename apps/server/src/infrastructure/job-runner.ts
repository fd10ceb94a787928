import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { ServerContext } from './server-context';

const POLL_INTERVAL_MS = 500;

/** Every process runs every scheduled task, so simultaneous runs must be harmless. */
export interface ScheduledTask {
  name: string;
  intervalSeconds: number;
  runTask(context: ServerContext): Promise<void>;
}

/** Consumes a table that is its own queue: a job is a row inserted by the transaction that causes it. */
export interface QueueWorker {
  name: string;
  /** Returns the number of rows completed. After 0, the runner waits for the poll interval. */
  processBatch(context: ServerContext): Promise<number>;
}

/** Runs this process's share of the queued jobs, and the scheduled tasks. */
export class JobRunner {
  private readonly stopController = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    private readonly context: ServerContext,
    private readonly queueWorkers: QueueWorker[],
    private readonly scheduledTasks: ScheduledTask[],
  ) {}

  start(): void {
    this.loops = [
      ...this.queueWorkers.map((worker) =>
        this.runPeriodically(worker.name, POLL_INTERVAL_MS, () => this.drainWorkerQueue(worker)),
      ),
      ...this.scheduledTasks.map((task) =>
        this.runPeriodically(task.name, task.intervalSeconds * 1000, () =>
          task.runTask(this.context),
        ),
      ),
    ];
  }

  /** Resolves when the running jobs and tasks have finished. */
  async stop(): Promise<void> {
    this.stopController.abort();
    await Promise.all(this.loops);
  }

  /** Runs jobs until none is due. */
  async runPendingJobs(): Promise<void> {
    let jobCount: number;
    do {
      jobCount = 0;
      for (const worker of this.queueWorkers) jobCount += await this.drainWorkerQueue(worker);
    } while (jobCount > 0);
  }

  async runScheduledTasks(): Promise<void> {
    for (const task of this.scheduledTasks) await task.runTask(this.context);
  }

  private async drainWorkerQueue({ processBatch }: QueueWorker): Promise<number> {
    let totalRowCount = 0;
    while (!this.stopController.signal.aborted) {
      const rowCount = await processBatch(this.context);
      if (rowCount === 0) break;
      totalRowCount += rowCount;
    }
    return totalRowCount;
  }

  private async runPeriodically(
    name: string,
    intervalMs: number,
    runOnce: () => Promise<unknown>,
  ): Promise<void> {
    const signal = AbortSignal.any([this.stopController.signal]);
    while (!signal.aborted) {
      await runOnce().catch((error: unknown) =>
        this.context.logger.error({ err: error, name }, 'background work failed'),
      );
      // The timer rejects only on abort, which the loop condition handles.
      await waitForTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
