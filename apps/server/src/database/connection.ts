import { Socket } from 'node:net';
import type { CompiledQuery } from 'kysely';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;
const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 32;

/** No connection could be obtained. */
export class DatabaseUnavailableError extends Error {}

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

/** Sends the statements of one tick in one system call, which costs more than a simple statement. */
class CoalescingSocket extends Socket {
  private isFlushScheduled = false;

  override write(chunk: Uint8Array | string, ...options: unknown[]): boolean {
    if (!this.isFlushScheduled) {
      this.isFlushScheduled = true;
      this.cork();
      process.nextTick(() => {
        this.isFlushScheduled = false;
        this.uncork();
      });
    }
    return super.write(chunk, ...(options as []));
  }
}

// A lost connection rejects its running query and leaves the pool. Without a listener, the
// accompanying `error` event would end the process.
function ignoreConnectionError(): void {}

/** The connections are pipelined: a statement is sent without waiting for the previous result. */
export function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
    stream: () => new CoalescingSocket(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => {
    client.on('error', ignoreConnectionError);
    // Every statement is a short index lookup; the defaults assume rotating disks and analytics.
    client.query('set random_page_cost = 1.1; set jit = off').catch(ignoreConnectionError);
  });
  return pool;
}

export function acquireClient(pool: pg.Pool): Promise<pg.PoolClient> {
  return pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new DatabaseUnavailableError(
      `cannot connect to PostgreSQL: ${cause.message || cause.code}`,
      { cause },
    );
  });
}

const statementNames = new Map<string, string>();

/**
 * A named statement is parsed and planned once per connection. Multi-row inserts, whose text
 * varies with the row count, stay unnamed.
 */
function getStatementName({ sql, parameters }: Statement): string | undefined {
  if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETER_COUNT) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(sql, `statement_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

const propertyNames = new Map<string, string>();

function getPropertyName({ name }: pg.FieldDef): string {
  let propertyName = propertyNames.get(name);
  if (propertyName === undefined) {
    propertyName = name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    propertyNames.set(name, propertyName);
  }
  return propertyName;
}

/** Statements run in the order of the calls. The keys of the rows are in camel case. */
export async function sendStatement<Row>(client: pg.PoolClient, statement: Statement) {
  // A script of several statements has no single result.
  const {
    command,
    rowCount,
    fields = [],
    rows = [],
  } = await client.query({
    text: statement.sql,
    values: statement.parameters as unknown[],
    name: getStatementName(statement),
    rowMode: 'array',
  });
  const keys = fields.map(getPropertyName);
  function convertRow(values: unknown[]): Row {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row as Row;
  }
  return { command, rowCount, rows: rows.map(convertRow) };
}
