import { sql, type RawBuilder } from 'kysely';
import { zipRecord } from '../driver/zip-record';

export type JsonTuple = unknown[];

/**
 * Defines a record that PostgreSQL builds as a JSON array, which has a third of the bytes of an
 * object. `columns` gives each field's column name or expression.
 */
export function defineJsonTuple<Fields>(
  columns: Record<keyof Fields, string | RawBuilder<unknown>>,
) {
  const keys = Object.keys(columns);
  const elements = Object.values(columns).map((column) =>
    typeof column === 'string' ? sql.ref(column) : column,
  );
  return {
    expression: sql`json_build_array(${sql.join(elements)})`,
    parseTuple: (values: JsonTuple) => zipRecord<Fields>(keys, values),
  };
}
