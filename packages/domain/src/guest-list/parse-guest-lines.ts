import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import {
  EMAIL_PATTERN,
  hasLetterOrDigit,
  PHONE_LIKE_PATTERN,
  selectPhoneInput,
  type GuestListRow,
} from './guest-list-row';

const LIST_MARKER_PATTERN = /^\s*([-*•·–]\s+|\d{1,3}([.)]\s*|[,;\t|]\s*)(?=["\p{L}]))/u;
const DATE_PATTERN =
  /(^|[\s,;|])(\d\d?\/\d\d?\/(19|20)?\d\d|(19|20)\d\d-[01]\d-[0-3]\d)( \d\d?(:\d\d){1,2})?(?=[,;\t|]| \D|$)/g;
/** A member number, an amount or a street address. */
const NUMERIC_CELL_PATTERN = /(^|[,;\t|]) ?[#$]?\d[^,;\t|]*(?=[,;\t|])/g;
const NAME_LABEL_PATTERN = /^name ?:/i;
const PHONE_LABEL_PATTERN =
  /(^|[\s(,])((no )?(mobile|cell|home|work|phone|tel|or)|[chmw](?=[:)]))[\s.:),;]*$/i;
const HEADING_PATTERN =
  /^#|:$|^((full|names?|guests?|members?|list|phones?|mobile|cell|numbers?)([\s,;|"-]+|$))+$/i;
/** Up to two title lines above the header of a list with a single column. */
const TITLE_PATTERN = /^(.+\n+){1,2}(?=((full|guest|member) )?names?[ ,;]*\n)/i;
const MAX_PHONE_DIGIT_COUNT = 15;
const CELL_SEPARATOR_PATTERN = /[,;\t|]/;

function extractName(text: string): string {
  const textCells = text.replace(NUMERIC_CELL_PATTERN, '');
  const name = (/\p{L}/u.test(textCells) ? textCells : text)
    .replace(NAME_LABEL_PATTERN, '')
    .replace(PHONE_LABEL_PATTERN, '')
    // A comma inside quotes or before a tab belongs to a name such as "Haddad, Noor".
    .replace(/"([^"]*)"|^([^",\t]+,[^",\t]+)\t|[,;|]/g, ' $1$2 ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s:=>)/.'"–—-]+|[\s:=<(/'"–—-]{1,40}$/g, '');
  return /\p{L}/u.test(name) ? name : '';
}

/** Puts a comma between two numbers that only a space separates. */
function separateAdjacentPhones(line: string, defaultRegion = ''): string {
  const region = isSupportedCountry(defaultRegion) ? defaultRegion : undefined;
  return line.replace(PHONE_LIKE_PATTERN, (text) => {
    if (text.replace(/\D/g, '').length <= MAX_PHONE_DIGIT_COUNT) return text;
    const matches = findPhoneNumbersInText(text, region);
    return matches.reduceRight(
      (result, { startsAt, endsAt }) =>
        `${result.slice(0, startsAt)},${result.slice(startsAt, endsAt)},${result.slice(endsAt)}`,
      text,
    );
  });
}

function parseLine(sourceText: string, defaultRegion: string | undefined): GuestListRow[] {
  const line = separateAdjacentPhones(
    sourceText
      .replace(LIST_MARKER_PATTERN, '')
      .replace(EMAIL_PATTERN, '')
      .replace(DATE_PATTERN, '$1'),
    defaultRegion,
  );
  const phoneInputs = line.match(PHONE_LIKE_PATTERN);
  const names = line.split(PHONE_LIKE_PATTERN).map(extractName);
  if (!phoneInputs) return [{ contactName: names[0] ?? '', phoneInput: '', sourceText }];

  // Names precede their numbers, unless the line starts with a number.
  const nameOffset = names[0] ? 0 : 1;
  const guests: { contactName: string; phoneInputs: string[] }[] = [];
  for (const [index, phoneInput] of phoneInputs.entries()) {
    const contactName = names[index + nameOffset] ?? '';
    const previousGuest = guests.at(-1);
    if (!contactName && previousGuest?.contactName) previousGuest.phoneInputs.push(phoneInput);
    else guests.push({ contactName, phoneInputs: [phoneInput] });
  }
  return guests.map((guest) => ({
    contactName: guest.contactName,
    phoneInput: selectPhoneInput(guest.phoneInputs, defaultRegion),
    sourceText,
  }));
}

/** Pairs a name with the number on the next line, in a list where no line has both. */
function mergeAlternatingRows(rows: GuestListRow[]): GuestListRow[] {
  if (rows.some((row) => row.contactName && row.phoneInput) || rows[0]?.phoneInput) return rows;
  const mergedRows: GuestListRow[] = [];
  for (const row of rows) {
    const previousRow = mergedRows.at(-1);
    // A line without a name or a number, such as an email address, may come in between.
    if (!row.contactName && previousRow?.contactName && !previousRow.phoneInput) {
      previousRow.phoneInput = row.phoneInput;
    } else {
      mergedRows.push({ ...row });
    }
  }
  return mergedRows;
}

/** Reads a list without column headers, as typed in a note or a message. */
export function parseGuestLines(text: string, defaultRegion: string | undefined): GuestListRow[] {
  const isInlineNameList = !/[\n\d]/.test(text.trim());
  const rows = text
    .trimStart()
    .replace(TITLE_PATTERN, '')
    .split(isInlineNameList ? CELL_SEPARATOR_PATTERN : '\n')
    .map((line) => line.trim())
    .filter(hasLetterOrDigit)
    .flatMap((line) => parseLine(line, defaultRegion))
    .filter((row) => row.phoneInput || !HEADING_PATTERN.test(row.sourceText ?? ''));
  return mergeAlternatingRows(rows);
}
