import { sql, type RawBuilder } from 'kysely';

/** Formats a `timestamptz` column as `Date.prototype.toISOString` does, for JSON built in SQL. */
export function formatInstantSql(columnName: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
