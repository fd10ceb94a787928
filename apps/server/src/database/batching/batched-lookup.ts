import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from '../database';
import { batchCalls } from './batch-calls';
import { buildInputRelation } from './batched-statement';

/**
 * Defines a read of at most one row; simultaneous calls share one statement. `query` reads its
 * arguments from the relation `input`, whose columns are the keys of `keyTypes` in snake case.
 */
export function defineBatchedLookup<Key extends object, Row>(
  keyTypes: Record<keyof Key, string>,
  query: RawBuilder<unknown>,
) {
  const batchQuery = sql<Row & { keyIndex: number }>`
    with ${buildInputRelation({ ...keyTypes, keyIndex: 'integer' })}
    select result.*, key_index from input, lateral (${query} limit 1) as result`;
  let compiledQuery: CompiledQuery<Row & { keyIndex: number }> | undefined;

  return batchCalls(async (database: Database, keys: readonly Key[]) => {
    compiledQuery ??= batchQuery.compile(database);
    const parameters = [JSON.stringify(keys.map((key, keyIndex) => ({ ...key, keyIndex })))];
    const { rows } = await database.executeQuery<Row & { keyIndex: number }>({
      ...compiledQuery,
      parameters,
    });
    const results: (Row | undefined)[] = keys.map(() => undefined);
    for (const row of rows) results[row.keyIndex] = row;
    return results;
  });
}
