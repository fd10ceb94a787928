import { sql, type RawBuilder } from 'kysely';

/** One array per field, with one element per row. An aggregate of no rows is `null`. */
export type JsonColumns = (unknown[] | null)[];

/**
 * Defines records that PostgreSQL aggregates column by column. It then resolves each type once
 * instead of once per value, and repeats no key. `columns` gives each field's column name or
 * expression.
 */
export function defineJsonColumns<Fields>(
  columns: Record<keyof Fields, string | RawBuilder<unknown>>,
) {
  const keys = Object.keys(columns);
  const aggregates = Object.values(columns).map(
    (column) => sql`json_agg(${typeof column === 'string' ? sql.ref(column) : column})`,
  );
  // Copying an object of the final shape costs less than adding its keys one by one.
  const emptyRecord = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
  return {
    expression: sql`json_build_array(${sql.join(aggregates)})`,
    parseRecord(values: JsonColumns, rowIndex: number): Fields {
      const record = { ...emptyRecord };
      keys.forEach((key, columnIndex) => (record[key] = values[columnIndex]?.[rowIndex]));
      return record as Fields;
    },
    getColumn<Key extends keyof Fields & string>(values: JsonColumns, key: Key) {
      return (values[keys.indexOf(key)] ?? []) as Fields[Key][];
    },
  };
}

export function mapRows<Row>([firstColumn]: JsonColumns, parseRow: (rowIndex: number) => Row) {
  return firstColumn?.map((_value, rowIndex) => parseRow(rowIndex)) ?? [];
}
