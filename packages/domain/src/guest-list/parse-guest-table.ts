import { isExcludedColumn, isMobileLabel, type ColumnType } from './column-type';
import {
  createCountryCodeReader,
  hasInternationalPrefix,
  listInternationalForms,
  type CountryCodeReader,
} from './country-code';
import { findGuestTables, type GuestTable } from './find-guest-tables';
import {
  EMAIL_PATTERN,
  findPhoneLikeTexts,
  hasPhoneLikeText,
  selectPhoneInput,
  type GuestListRow,
} from './guest-list-row';
import { parseGuestLines } from './parse-guest-lines';

/** Google Contacts puts several values in one cell. */
const MULTI_VALUE_SEPARATOR = ':::';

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
      !isExcludedColumn(headers[index]) &&
      hasPhoneLikeText(cell);
    if (columnTypes[index] !== 'phone' && !isShiftedPhone) continue;
    const label = record[findLabelColumnIndex(headers, index)] ?? headers[index] ?? '';
    const inputs = cell
      .replace(EMAIL_PATTERN, '')
      .split(MULTI_VALUE_SEPARATOR)
      .flatMap((value) => [value.trim(), ...findPhoneLikeTexts(value)])
      .filter((input) => /\p{Nd}/u.test(input));
    (isMobileLabel(label) ? mobileInputs : otherInputs).push(...inputs);
  }
  return [...new Set([...mobileInputs, ...otherInputs])];
}

function parseRecord(
  table: GuestTable,
  record: string[],
  readCountryCode: CountryCodeReader,
  defaultRegion: string | undefined,
): GuestListRow[] {
  const getCell = (columnType: ColumnType) =>
    record.find((cell, index) => cell && table.columnTypes[index] === columnType) ?? '';
  const givenName = getCell('givenName');
  const hasNameColumn = table.columnTypes.some(
    (type) => type === 'fullName' || type === 'givenName',
  );
  const fullName = getCell(hasNameColumn ? 'fullName' : 'implicitName');
  // Beside a given or family name, a column called `Name` may hold only the other part.
  const nameParts = [givenName, getCell('middleName'), fullName, getCell('familyName')].filter(
    (part) => part && (part === fullName || !fullName.includes(part)),
  );
  const contactName = [...new Set(nameParts)].join(' ') || getCell('fallbackName');
  const { callingCode, isAmbiguous } = readCountryCode(getCell('callingCode'));
  const phoneInput = selectPhoneInput(
    listPhoneInputs(table, record).flatMap((input) => listInternationalForms(input, callingCode)),
    defaultRegion,
  );
  // A row without the delimiter has its number in the name cell.
  if (!phoneInput && hasPhoneLikeText(contactName))
    return parseGuestLines(contactName, defaultRegion);
  const hasAmbiguousCountry =
    isAmbiguous && phoneInput !== '' && !hasInternationalPrefix(phoneInput);
  const sourceText = record.filter(Boolean).join(', ');
  return [{ contactName, givenName, phoneInput, sourceText, hasAmbiguousCountry }];
}

/** Returns `undefined` when `text` has no header row. */
export function parseGuestTable(
  text: string,
  defaultRegion: string | undefined,
): GuestListRow[] | undefined {
  return findGuestTables(text, defaultRegion)?.flatMap((table) => {
    const readCountryCode = createCountryCodeReader(table);
    return table.records
      .filter((record) => record.join() !== table.headers.join())
      .flatMap((record) => parseRecord(table, record, readCountryCode, defaultRegion));
  });
}
