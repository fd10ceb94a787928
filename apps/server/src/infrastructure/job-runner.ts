import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { JobDefinition } from './job-queue';
import type { ServerContext } from './server-context';

const POLL_INTERVAL_MS = 500;
const JOB_BATCH_SIZE = 8;

export interface JobAttempt {
  /** A failure of this attempt is not retried. */
  isFinalAttempt: boolean;
}

export interface JobHandler<Payload extends object = object> {
  job: JobDefinition<Payload>;
  /** Throwing schedules a retry with backoff. */
  handleJob(context: ServerContext, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/** Every process runs every scheduled task, so simultaneous runs must be harmless. */
export interface ScheduledTask {
  name: string;
  intervalSeconds: number;
  runTask(context: ServerContext): Promise<void>;
}

/** Consumes a table that is its own queue, for work too frequent to cost one job per row. */
export interface QueueWorker {
  name: string;
  /** Returns the number of rows completed. After 0, the runner waits for the poll interval. */
  processBatch(context: ServerContext): Promise<number>;
}

export function defineJobHandler<Payload extends object>(
  job: JobDefinition<Payload>,
  handleJob: JobHandler<Payload>['handleJob'],
): JobHandler {
  return { job, handleJob };
}

/** Runs this process's share of the queued jobs, and the scheduled tasks. */
export class JobRunner {
  private readonly stopController = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    private readonly context: ServerContext,
    private readonly jobHandlers: JobHandler[],
    private readonly queueWorkers: QueueWorker[],
    private readonly scheduledTasks: ScheduledTask[],
  ) {}

  start(): void {
    this.loops = [
      ...this.jobHandlers.map((handler) =>
        this.runPeriodically(handler.job.name, POLL_INTERVAL_MS, () =>
          this.drainQueue(handler, false),
        ),
      ),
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

  /** Runs jobs until none is due. `shouldIgnoreDelays` makes delayed jobs and retries due. */
  async runPendingJobs({ shouldIgnoreDelays = false } = {}): Promise<void> {
    let jobCount: number;
    do {
      jobCount = 0;
      for (const handler of this.jobHandlers)
        jobCount += await this.drainQueue(handler, shouldIgnoreDelays);
      for (const worker of this.queueWorkers) jobCount += await this.drainWorkerQueue(worker);
    } while (jobCount > 0);
  }

  async runScheduledTasks(): Promise<void> {
    for (const task of this.scheduledTasks) await task.runTask(this.context);
  }

  // pg-boss's own `work` leaves a rejection unhandled when the database is down, and fails a
  // whole batch for one job.
  private async drainQueue(
    { job: { name }, handleJob }: JobHandler,
    ignoreStartAfter: boolean,
  ): Promise<number> {
    const { jobQueue, logger } = this.context;
    let jobCount = 0;
    while (!this.stopController.signal.aborted) {
      const jobs = await jobQueue.boss.fetch<object>(name, {
        batchSize: JOB_BATCH_SIZE,
        includeMetadata: true,
        ignoreStartAfter,
      });
      if (jobs.length === 0) break;
      jobCount += jobs.length;
      await Promise.all(
        jobs.map(async ({ id, data, retryCount, retryLimit }) => {
          try {
            await handleJob(this.context, data, { isFinalAttempt: retryCount >= retryLimit });
            await jobQueue.boss.deleteJob(name, id);
          } catch (error) {
            logger.warn({ err: error, jobName: name, jobId: id, retryCount }, 'job failed');
            await jobQueue.boss.fail(name, id);
          }
        }),
      );
    }
    return jobCount;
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
