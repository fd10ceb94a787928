import { Kysely } from 'kysely';
import type pg from 'pg';
import { MAX_BATCH_SIZE } from './batching/batch-calls';
import type { BatchedStatement } from './batching/batched-statement';
import { createKyselyConfig } from './driver/kysely-config';
import { sendStatement, type Statement } from './driver/send-statement';
import type { Tables } from './tables/tables';

/** Unlike Kysely's own transaction, it lets several statements share one round trip. */
export class Transaction extends Kysely<Tables> {
  private readonly queuedRows = new Map<BatchedStatement<unknown>, unknown[]>();
  private readonly unawaitedResults: Promise<unknown>[] = [];
  private isFinished = false;

  constructor(private readonly client: pg.PoolClient) {
    super(
      createKyselyConfig(async () => ({
        sendStatement: (statement) => this.sendStatement(statement),
        release() {},
      })),
    );
  }

  /** Statements run in the order of the calls, without waiting for each other's results. */
  sendStatement<Row>(statement: Statement) {
    if (this.isFinished) throw new Error('statement was sent after the end of its transaction');
    this.flushQueuedRows();
    return sendStatement<Row>(this.client, statement);
  }

  /**
   * Writes `row` before the next statement or the commit, in one statement with the other rows of
   * `write`. A failure fails the transaction.
   */
  queueRow<Row>(write: BatchedStatement<Row>, row: Row): void {
    const rows = this.queuedRows.get(write) ?? [];
    this.queuedRows.set(write, rows);
    if (rows.push(row) === MAX_BATCH_SIZE) this.flushQueuedRows();
  }

  async runOperation<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      this.sendWithoutWaiting({ sql: 'begin', parameters: [] });
      const result = await operation(this).finally(() => (this.isFinished = true));
      this.flushQueuedRows();
      this.sendWithoutWaiting({ sql: 'commit', parameters: [] });
      await Promise.all(this.unawaitedResults);
      return result;
    } catch (error) {
      await sendStatement(this.client, { sql: 'rollback', parameters: [] });
      // A failed write is the cause of every later error, so its error takes precedence.
      await Promise.all(this.unawaitedResults);
      throw error;
    }
  }

  private flushQueuedRows(): void {
    for (const [write, rows] of this.queuedRows)
      this.sendWithoutWaiting(write.buildStatement(this, rows));
    this.queuedRows.clear();
  }

  private sendWithoutWaiting(statement: Statement): void {
    const result = sendStatement(this.client, statement);
    // `runOperation` reports a failure; until then it must not count as unhandled.
    result.catch(() => {});
    this.unawaitedResults.push(result);
  }
}
