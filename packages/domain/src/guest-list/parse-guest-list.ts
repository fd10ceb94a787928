import type { GuestListRow } from './guest-list-row';
import { parseGuestLines } from './parse-guest-lines';
import { parseGuestTable } from './parse-guest-table';

// Zero-width joiners stay, because emoji and Persian names need them.
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\t\n])\p{Cc}|[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uD800-\uDFFF]/gu;

/** Reads a pasted list or the text of a CSV file. Titles, headers and empty rows are left out. */
export function parseGuestList(input: string, defaultRegion?: string): GuestListRow[] {
  const text = input
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\t\n]/g, ' ');
  return parseGuestTable(text, defaultRegion) ?? parseGuestLines(text, defaultRegion);
}
