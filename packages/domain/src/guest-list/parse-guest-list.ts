import { normalizePhoneNumber } from '../phone-number';
import type { GuestListRow } from './guest-list-row';
import { parseGuestLines } from './parse-guest-lines';
import { parseGuestTable } from './parse-guest-table';

// Zero-width joiners stay, because emoji and Persian names need them.
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\t\n])\p{Cc}|[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uD800-\uDFFF]/gu;

const HEADING_NAME_PATTERN =
  /:$|\b((19|20)\d\d|(sub)?totals?|updated|members|guests|roster|club|committee|potluck|sign.?up)\b/i;
/** A first line that an empty line separates from a block of lines. */
const DETACHED_FIRST_LINE_PATTERN = /^(.+)\n\s*\n *\S.*\n *\S/;

/** Marks the rows that are probably no guests. The preview lists them, so a host can overrule it. */
function markHeadings(
  rows: GuestListRow[],
  title: string | undefined,
  defaultRegion: string | undefined,
) {
  return rows.map((row) => {
    const isHeading = HEADING_NAME_PATTERN.test(row.contactName)
      ? !normalizePhoneNumber(row.phoneInput, defaultRegion).isValid
      : row.sourceText === title && !row.phoneInput;
    return { ...row, isHeading };
  });
}

/** Reads a pasted list or the text of a CSV file. Titles, headers and empty rows are left out. */
export function parseGuestList(input: string, defaultRegion?: string): GuestListRow[] {
  const text = input
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\t\n]/g, ' ');
  const rows = parseGuestTable(text, defaultRegion) ?? parseGuestLines(text, defaultRegion);
  const title = DETACHED_FIRST_LINE_PATTERN.exec(text.trimStart())?.[1]?.trim();
  return markHeadings(rows, title, defaultRegion);
}
