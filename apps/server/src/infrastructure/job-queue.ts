import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import type { Database, Transaction } from '../database/database';

/** A job runs at least once, so its handler must be idempotent. Payloads hold ids only. */
export interface JobDefinition<Payload extends object> extends PgBoss.Queue {
  payloadType?: Payload;
}

export interface EnqueueOptions {
  /** Measured on PostgreSQL's clock, not the injected one. */
  delaySeconds?: number;
}

const QUEUE_SETUP_LOCK_NAME = 'job-queue-setup';

/** By default, a job held by a killed process runs again after about 25 seconds. */
export function defineJob<Payload extends object>(
  name: string,
  options: Omit<PgBoss.Queue, 'name'> = {},
): JobDefinition<Payload> {
  return {
    name,
    retryLimit: 10,
    retryDelay: 1,
    retryBackoff: true,
    expireInSeconds: 20,
    ...options,
  };
}

export class JobQueue {
  readonly boss: PgBoss;

  constructor(databaseUrl: string, logger: FastifyBaseLogger) {
    const poolOptions = {
      connectionString: databaseUrl,
      max: 2,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    };
    this.boss = new PgBoss({ ...poolOptions, schedule: false, maintenanceIntervalSeconds: 5 });
    this.boss.on('error', (error) => logger.warn({ err: error }, 'job queue error'));
  }

  /** Creates pg-boss's schema and the queues, one process at a time. */
  async start(database: Database, jobs: JobDefinition<object>[]): Promise<void> {
    await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext(${QUEUE_SETUP_LOCK_NAME}))`.execute(
        transaction,
      );
      await this.boss.start();
      for (const job of jobs) {
        await this.boss.createQueue(job.name, job);
        await this.boss.updateQueue(job.name, job);
      }
    });
  }

  async enqueueJob<Payload extends object>(
    transaction: Transaction,
    job: JobDefinition<Payload>,
    payload: Payload,
    { delaySeconds }: EnqueueOptions = {},
  ): Promise<void> {
    await this.boss.send(job.name, payload, {
      startAfter: delaySeconds,
      db: {
        executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
  }

  async close(): Promise<void> {
    await this.boss.stop({ graceful: false });
  }
}
