import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { isStaleStatementError } from '../database-errors';

const MAX_PREPARED_STATEMENT_COUNT = 500;
const MAX_PREPARED_PARAMETER_COUNT = 32;

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

const statementNames = new Map<string, string>();
let nextStatementIndex = 0;

/**
 * A named statement is parsed and planned once per connection. Multi-row inserts, whose text
 * varies with the row count, stay unnamed.
 */
function getStatementName({ sql, parameters }: Statement): string | undefined {
  if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETER_COUNT) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(sql, `statement_${nextStatementIndex++}`);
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

/** Pairs `keys` with `values` by index. */
function zipRecord<Fields>(keys: string[], values: unknown[]): Fields {
  const record: Record<string, unknown> = {};
  keys.forEach((key, index) => (record[key] = values[index]));
  return record as Fields;
}

/** Statements run in the order of the calls. The keys of the rows are in camel case. */
export async function sendStatement<Row>(client: pg.PoolClient, statement: Statement) {
  try {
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
    return { command, rowCount, rows: rows.map((values) => zipRecord<Row>(keys, values)) };
  } catch (error) {
    // A stale statement fails for the life of its connection. New names prepare all of them again.
    if (isStaleStatementError(error)) statementNames.clear();
    throw error;
  }
}
