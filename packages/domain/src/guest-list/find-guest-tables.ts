import Papa from 'papaparse';
import { normalizePhoneNumber } from '../phone-number';
import { getColumnType, isExcludedColumn, type ColumnType } from './column-type';
import { hasLetterOrDigit, hasPhoneLikeText } from './guest-list-row';

const DELIMITERS = [',', ';', '\t', '|'];
const PLAIN_HEADER_PATTERN = /^\S+( (name|number|#))?$|\?$/i;
const IDENTIFIER_PATTERN = /^\D{0,3}\d{1,6}$/;
/** Such a column holds numbers in one list, and street or email addresses in another. */
const MIXED_HEADER_PATTERN =
  /^(contact (info\w*|details)|home|work|office|phone\W+(or )?e-?mail|e-?mail\W+(or )?phone)$/i;
const MAX_TITLE_ROW_COUNT = 10;

export interface GuestTable {
  headers: string[];
  columnTypes: (ColumnType | null)[];
  records: string[][];
}

function parseRecords(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // An unclosed quote would swallow every later row.
  const records = errors.some(({ type }) => type === 'Quotes')
    ? text.split('\n').map((line) => line.replace(/"/g, '').split(delimiter))
    : data;
  return records
    .map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' ').trim()))
    .filter((cells) => cells.some(hasLetterOrDigit));
}

function countColumnTypes({ columnTypes }: GuestTable): number {
  return new Set(columnTypes.filter(Boolean)).size;
}

/** Chooses the delimiter and the header row that give the most known columns. */
function findTableWithHeader(text: string): GuestTable | undefined {
  const tables = DELIMITERS.flatMap((delimiter) => {
    const records = parseRecords(text, delimiter);
    const firstMultiCellIndex = records.findIndex((cells) => cells.filter(Boolean).length > 1);
    return records.slice(0, MAX_TITLE_ROW_COUNT + 1).flatMap((headers, index) => {
      const table = {
        headers,
        columnTypes: headers.map(getColumnType),
        records: records.slice(index + 1),
      };
      const typeCount = countColumnTypes(table);
      // A single known word may be a note about a guest, as in `June, no phone`.
      const isHeader =
        typeCount > 1 ||
        (index === firstMultiCellIndex &&
          !records.slice(0, index).flat().some(hasPhoneLikeText) &&
          headers.some((header) => getColumnType(header) && PLAIN_HEADER_PATTERN.test(header)));
      return isHeader && !headers.some(hasPhoneLikeText) ? table : [];
    });
  });
  return tables.sort((left, right) => countColumnTypes(right) - countColumnTypes(left))[0];
}

function isColumnMatch(
  records: string[][],
  columnIndex: number,
  isMatch: (cell: string) => boolean,
): boolean {
  const cells = records.flatMap((record) => record[columnIndex] || []);
  return cells.filter(isMatch).length > cells.length / 2;
}

/** A sheet for printing may repeat its columns side by side: `Name, Phone, Name, Phone`. */
function splitRepeatedColumns(table: GuestTable): GuestTable[] {
  const { headers, columnTypes, records } = table;
  const firstIndex = columnTypes.findIndex(Boolean);
  const repeatIndex = headers.indexOf(headers[firstIndex] ?? '', firstIndex + 1);
  if (repeatIndex < 0) return [table];
  const sliceColumns = (startIndex: number, endIndex?: number) => ({
    headers: headers.slice(startIndex, endIndex),
    columnTypes: columnTypes.slice(startIndex, endIndex),
    records: records
      .map((cells) => cells.slice(startIndex, endIndex))
      .filter((cells) => cells.some(hasLetterOrDigit)),
  });
  const [leftTable, rightTable] = [sliceColumns(0, repeatIndex), sliceColumns(repeatIndex)];
  return countColumnTypes(leftTable) === countColumnTypes(rightTable)
    ? [leftTable, ...splitRepeatedColumns(rightTable)]
    : [table];
}

/** Corrects the headers by content: `Member #` may hold identifiers, and `Contact` numbers. */
function inferColumnTypes(
  { headers, columnTypes, records }: GuestTable,
  defaultRegion: string | undefined,
) {
  const isValidPhone = (cell: string) => normalizePhoneNumber(cell, defaultRegion).isValid;
  const hasValidPhone = (index: number) =>
    records.some((record) => isValidPhone(record[index] ?? ''));
  const inferredTypes = columnTypes.map((columnType, index): ColumnType | null => {
    const header = headers[index] ?? '';
    if (/^contact$/i.test(header) && hasValidPhone(index)) return 'phone';
    return /member|guest|^number/i.test(header) &&
      isColumnMatch(records, index, (cell) => IDENTIFIER_PATTERN.test(cell))
      ? null
      : columnType;
  });
  function assignColumnType(
    columnType: ColumnType,
    isMatch: (cell: string) => boolean,
    columnCount?: number,
  ) {
    const columnIndex = inferredTypes
      .slice(0, columnCount)
      .findIndex(
        (knownType, index) =>
          !knownType && !isExcludedColumn(headers[index]) && isColumnMatch(records, index, isMatch),
      );
    if (columnIndex >= 0) inferredTypes[columnIndex] = columnType;
  }
  if (!inferredTypes.includes('phone')) assignColumnType('phone', isValidPhone);
  for (const [index, header] of headers.entries()) {
    if (MIXED_HEADER_PATTERN.test(header) && hasValidPhone(index)) inferredTypes[index] = 'phone';
  }
  if (!inferredTypes.some((columnType) => columnType?.endsWith('Name'))) {
    // Text in a later column is more likely a note than a name.
    assignColumnType('fullName', (cell) => !/[\d@]/.test(cell), 2);
  }
  return inferredTypes;
}

/** Returns `undefined` when `text` has no header row. */
export function findGuestTables(
  text: string,
  defaultRegion: string | undefined,
): GuestTable[] | undefined {
  const wholeTable = findTableWithHeader(text);
  if (!wholeTable) return undefined;
  return splitRepeatedColumns(wholeTable).map((table) => ({
    ...table,
    columnTypes: inferColumnTypes(table, defaultRegion),
  }));
}
