import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { ChatTables } from './tables/chat';
import type { EventTables } from './tables/events';
import type { ItemTables } from './tables/items';
import type { ModerationTables } from './tables/moderation';
import type { NotificationTables } from './tables/notifications';
import type { PhotoTables } from './tables/photos';

export interface Tables
  extends
    AccountTables,
    ChatTables,
    EventTables,
    ItemTables,
    ModerationTables,
    NotificationTables,
    PhotoTables {}

/** A `Transaction` is also a `Database`. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export const CONNECTION_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 32;

/** No connection could be obtained. */
export class DatabaseUnavailableError extends Error {}

const statementNames = new Map<string, string>();

/**
 * A named statement is parsed and planned once per connection. Multi-row inserts, whose text
 * varies with the row count, stay unnamed.
 */
function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETER_COUNT) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new DatabaseUnavailableError(
      `cannot connect to PostgreSQL: ${cause.message || cause.code}`,
      { cause },
    );
  });
  return {
    query: (text: string, values: unknown[] = []): unknown =>
      client.query({ text, values, name: getStatementName(text, values.length) }),
    release: (shouldDestroy) => client.release(shouldDestroy),
  } as PostgresPoolClient;
}

// A lost connection rejects its running query and leaves the pool. Without a listener, the
// accompanying `error` event would end the process.
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
