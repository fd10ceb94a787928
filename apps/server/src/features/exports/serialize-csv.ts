import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** East Asian editions of Excel also accept the full-width forms. */
const FORMULA_START = String.raw`[\s"]*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]`;
const FORMULA_CELL_PATTERN = new RegExp(`^${FORMULA_START}`);
/** Where the list separator is a semicolon, Excel starts a cell there even inside our quotes. */
const SEMICOLON_BEFORE_FORMULA_PATTERN = new RegExp(`;(?=${FORMULA_START})`, 'g');

export type CsvRow<Column extends string> = Partial<Record<Column, string | number | null>>;

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function serializeCsv<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): string {
  const data = rows.map((row) =>
    columns.map((column) => {
      const cell = row[column];
      return typeof cell === 'string' ? cell.replace(SEMICOLON_BEFORE_FORMULA_PATTERN, ";'") : cell;
    }),
  );
  const csv = Papa.unparse(
    { fields: [...columns], data },
    { escapeFormulae: FORMULA_CELL_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
