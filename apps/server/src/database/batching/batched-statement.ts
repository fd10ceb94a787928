import { sql, type QueryExecutorProvider, type RawBuilder } from 'kysely';
import type { Statement } from '../driver/send-statement';
import { MAX_BATCH_SIZE } from './batch-calls';

export interface BatchedStatement<Row> {
  buildStatement(database: QueryExecutorProvider, rows: Row[]): Statement;
}

/** Defines the relation `input` over a JSON array in `$1`. `columnTypes` maps keys to SQL types. */
export function buildInputRelation(columnTypes: Record<string, string>): RawBuilder<unknown> {
  const columnNames = Object.keys(columnTypes).map((key) => sql.ref(key));
  const recordFields = Object.entries(columnTypes).map(([key, type]) => `"${key}" ${type}`);
  // The planner expects 100 rows of the function, and a tenth of that after an opaque limit. With
  // the larger estimate it would scan whole tables.
  return sql`input (${sql.join(columnNames)}) as (
    select * from json_to_recordset($1) as record(${sql.raw(recordFields.join())})
    limit (select ${sql.lit(MAX_BATCH_SIZE)})
  )`;
}

/**
 * Defines a statement over many rows, as `Transaction.queueRow` takes. `query` reads them from
 * `input`, whose columns are the keys of `columnTypes` in snake case.
 */
export function defineBatchedStatement<Row>(
  columnTypes: Record<keyof Row, string>,
  query: RawBuilder<unknown>,
): BatchedStatement<Row> {
  const batchQuery = sql`with ${buildInputRelation(columnTypes)} ${query}`;
  let text: string | undefined;
  return {
    buildStatement(database, rows) {
      text ??= batchQuery.compile(database).sql;
      return { sql: text, parameters: [JSON.stringify(rows)] };
    },
  };
}
