import { Kysely } from 'kysely';
import { ConnectionPool } from './driver/connection-pool';
import { createKyselyConfig } from './driver/kysely-config';
import { sendStatement } from './driver/send-statement';
import type { Tables } from './tables/tables';
import { Transaction } from './transaction';

export type { Tables, Transaction };

/** Runs queries, either on the pool or in a transaction. */
export type Database = Kysely<Tables>;

export class PooledDatabase extends Kysely<Tables> {
  constructor(readonly pool: ConnectionPool) {
    super(
      createKyselyConfig(async () => {
        const client = await pool.acquireClient();
        return {
          sendStatement: (statement) => sendStatement(client, statement),
          release: () => client.release(),
        };
      }),
    );
  }

  async runInTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.acquireClient();
    try {
      return await new Transaction(client).runOperation(operation);
    } finally {
      client.release();
    }
  }

  override destroy(): Promise<void> {
    return this.pool.end();
  }
}

export function createDatabase(
  databaseUrl: string,
  poolSize = 10,
  statementTimeoutMs = 0,
): PooledDatabase {
  return new PooledDatabase(new ConnectionPool(databaseUrl, poolSize, statementTimeoutMs));
}
