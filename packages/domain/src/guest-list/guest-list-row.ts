import { normalizePhoneNumber } from '../phone-number';

/** One guest as read from a list, an address book or a form, before validation. */
export interface GuestListRow {
  /** Only hosts see it. */
  contactName: string;
  /** Absent or empty when the source has no separate given name. */
  givenName?: string;
  /** As written; empty for a guest without a number. */
  phoneInput: string;
  /** Identifies a row that has neither a name nor a number. */
  sourceText?: string;
  /** The row appears to be a title, a section heading or a total. */
  isHeading?: boolean;
  /** `phoneInput` is a national number, and the row's country code may not be a calling code. */
  hasAmbiguousCountry?: boolean;
}

/** Five or more digits with a number's punctuation, or a spreadsheet's scientific notation. */
export const PHONE_LIKE_PATTERN =
  /\d[.,]\d+E\+?\d+|\(?(?:[+＋][ (]*)?\p{Nd}(?:[ ().\u2010-\u2015\u2212\uFF0D-]{0,3}\p{Nd}|\/\p{Nd}){4,}(?: ?(?:x|ext\.?) ?\d+)?/giu;

export const EMAIL_PATTERN = /[^\s,;|]{1,64}@[^\s,;|]+/g;

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{Nd}]/u.test(text);
}

export function findPhoneLikeTexts(text: string): string[] {
  return text.match(PHONE_LIKE_PATTERN) ?? [];
}

export function hasPhoneLikeText(text: string): boolean {
  return findPhoneLikeTexts(text).length > 0;
}

/** Returns the first valid input, else the first one, so that its fault can be reported. */
export function selectPhoneInput(phoneInputs: string[], defaultRegion: string | undefined): string {
  // A spreadsheet that treats the column as numeric may append a fraction of zero.
  const candidates = phoneInputs.map((input) => input.replace(/^(\d{7,})[.,]0+$/, '$1'));
  if (candidates.length < 2) return candidates[0] ?? '';
  const validInput = candidates.find((input) => normalizePhoneNumber(input, defaultRegion).isValid);
  return validInput ?? candidates[0] ?? '';
}
