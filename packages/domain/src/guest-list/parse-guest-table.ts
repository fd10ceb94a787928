import Papa from 'papaparse';
import { normalizePhoneNumber } from '../phone-number';
import { getColumnType, isMobileLabel, type ColumnType } from './column-type';
import {
  findPhoneLikeTexts,
  hasLetterOrDigit,
  selectPhoneInput,
  type GuestListRow,
} from './guest-list-row';
import { parseGuestLines } from './parse-guest-lines';

const DELIMITERS = [',', ';', '\t', '|'];
const PLAIN_HEADER_PATTERN = /^\S+( (name|number|#))?$|\?$/i;
const IDENTIFIER_PATTERN = /^\D{0,3}\d{1,6}$/;
const MAX_TITLE_ROW_COUNT = 10;
/** Google Contacts puts several values in one cell. */
const MULTI_VALUE_SEPARATOR = ':::';

interface GuestTable {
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

function hasPhoneLikeCell(cells: string[]): boolean {
  return cells.some((cell) => findPhoneLikeTexts(cell).length > 0);
}

/** Chooses the delimiter and the header row that give the most known columns. */
function findGuestTable(text: string): GuestTable | undefined {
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
          !records.slice(0, index).some(hasPhoneLikeCell) &&
          headers.some((header) => getColumnType(header) && PLAIN_HEADER_PATTERN.test(header)));
      return isHeader && !hasPhoneLikeCell(headers) ? table : [];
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

/** Corrects by content what the headers say: `Member #` and `Number` may hold identifiers. */
function inferColumnTypes(
  { headers, columnTypes, records }: GuestTable,
  defaultRegion: string | undefined,
) {
  const inferredTypes = columnTypes.map((columnType, index) =>
    /member|guest|^number/i.test(headers[index] ?? '') &&
    isColumnMatch(records, index, (cell) => IDENTIFIER_PATTERN.test(cell))
      ? null
      : columnType,
  );
  function assignColumnType(
    columnType: ColumnType,
    isMatch: (cell: string) => boolean,
    columnCount?: number,
  ) {
    const columnIndex = inferredTypes
      .slice(0, columnCount)
      .findIndex((knownType, index) => !knownType && isColumnMatch(records, index, isMatch));
    if (columnIndex >= 0) inferredTypes[columnIndex] = columnType;
  }
  if (!inferredTypes.includes('phone')) {
    assignColumnType('phone', (cell) => normalizePhoneNumber(cell, defaultRegion).isValid);
  }
  if (inferredTypes.every((columnType) => !columnType || columnType === 'phone')) {
    // Text in a later column is more likely a note than a name.
    assignColumnType('fullName', (cell) => !/[\d@]/.test(cell), 2);
  }
  return inferredTypes;
}

/** Google Contacts describes `Phone 1 - Value` in `Phone 1 - Label`, formerly `Phone 1 - Type`. */
function findLabelColumnIndex(headers: string[], valueColumnIndex: number): number {
  const valueHeader = headers[valueColumnIndex]?.toLowerCase();
  return headers.findIndex(
    (header, index) =>
      index !== valueColumnIndex &&
      header.toLowerCase().replace(/(label|type)$/, 'value') === valueHeader,
  );
}

/** Mobile numbers come first, because the invitation is an SMS. */
function listPhoneInputs({ headers, columnTypes }: GuestTable, record: string[]): string[] {
  const mobileInputs: string[] = [];
  const otherInputs: string[] = [];
  for (const [index, cell] of record.entries()) {
    // An unquoted delimiter in a name shifts the rest of the name into the phone column.
    const isShiftedPhone =
      columnTypes[index - 1] === 'phone' &&
      /^\D+$/.test(record[index - 1] ?? '') &&
      hasPhoneLikeCell([cell]);
    if (columnTypes[index] !== 'phone' && !isShiftedPhone) continue;
    const label = record[findLabelColumnIndex(headers, index)] ?? headers[index] ?? '';
    const inputs = cell
      .split(MULTI_VALUE_SEPARATOR)
      .flatMap((value) => [value.trim(), ...findPhoneLikeTexts(value)])
      .filter((input) => /\p{Nd}/u.test(input));
    (isMobileLabel(label) ? mobileInputs : otherInputs).push(...inputs);
  }
  return [...new Set([...mobileInputs, ...otherInputs])];
}

/** Returns `undefined` when `text` has no header row. */
export function parseGuestTable(
  text: string,
  defaultRegion: string | undefined,
): GuestListRow[] | undefined {
  const foundTable = findGuestTable(text);
  if (!foundTable) return undefined;
  const table = { ...foundTable, columnTypes: inferColumnTypes(foundTable, defaultRegion) };
  const headerText = table.headers.join();

  return table.records
    .filter((record) => record.join() !== headerText)
    .flatMap((record) => {
      const getCell = (columnType: ColumnType) =>
        record.find((cell, index) => cell && table.columnTypes[index] === columnType) ?? '';
      const givenName = getCell('givenName');
      const fullName = getCell('fullName');
      // Beside a given or family name, a column called `Name` may hold only the other part.
      const nameParts = [givenName, getCell('middleName'), fullName, getCell('familyName')].filter(
        (part) => part && (part === fullName || !fullName.includes(part)),
      );
      const contactName = [...new Set(nameParts)].join(' ') || getCell('fallbackName');
      const phoneInput = selectPhoneInput(listPhoneInputs(table, record), defaultRegion);
      // A row without the delimiter has its number in the name cell.
      if (!phoneInput && hasPhoneLikeCell([contactName]))
        return parseGuestLines(contactName, defaultRegion);
      return { contactName, givenName, phoneInput, sourceText: record.filter(Boolean).join(', ') };
    });
}
