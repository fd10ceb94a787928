import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { BatchProcessor } from './batch-processor';
import { CHANGE_CHANNEL, type Change } from './change';

// A NOTIFY payload holds under 8,000 bytes, and a serialized change under 250.
const MAX_CHANGES_PER_PAYLOAD = 30;
const BATCH_INTERVAL_MS = 10;
const RETRY_DELAY_MS = 1000;

/** Sends changes in batches, because NOTIFY takes a database-wide lock at commit. */
export class ChangePublisher {
  private readonly batchProcessor = new BatchProcessor<Change>(
    (changes) => this.sendChanges(changes),
    BATCH_INTERVAL_MS,
  );
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly logger: FastifyBaseLogger,
  ) {}

  publishChange(change: Change): void {
    const isEmpty = change.type === 'eventChanged' && change.changedResourceTypes.length === 0;
    if (!isEmpty && !this.isClosed) this.batchProcessor.addEntry(change);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.batchProcessor.waitUntilIdle();
  }

  private async sendChanges(changes: Change[]): Promise<void> {
    const payloads: string[] = [];
    for (let index = 0; index < changes.length; index += MAX_CHANGES_PER_PAYLOAD) {
      payloads.push(JSON.stringify(changes.slice(index, index + MAX_CHANGES_PER_PAYLOAD)));
    }
    try {
      await sql`select pg_notify(${CHANGE_CHANNEL}, unnest(${payloads}::text[]))`.execute(
        this.database,
      );
    } catch (error) {
      this.logger.warn({ err: error, changeCount: changes.length }, 'NOTIFY failed; retrying');
      setTimeout(
        () => changes.forEach((change) => this.publishChange(change)),
        RETRY_DELAY_MS,
      ).unref();
    }
  }
}
