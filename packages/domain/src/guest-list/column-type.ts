import { normalizeSearchText } from '../search-text';

export type ColumnType =
  | 'givenName'
  | 'middleName'
  | 'familyName'
  | 'fullName'
  | 'implicitName'
  | 'fallbackName'
  | 'phone'
  | 'callingCode';

/** Another person's name or number, or a number that takes no call or SMS for the guest. */
const EXCLUDED_COLUMN_PATTERN =
  /fax|pager|assistant|manager|emergency|spouse|partner|doctor|company main|radio|tty|\b(kin|ice|plus (one|1))\b/;

/** The first match decides. `null` excludes a column that a later pattern would match. */
const COLUMN_PATTERNS: [RegExp, ColumnType | null][] = [
  [EXCLUDED_COLUMN_PATTERN, null],
  [/phonetic|yomi|label|type|prefix|suffix|mail/, null],
  [/^((phone|mobile) )?(country|calling|dial(l?ing)?) ?code$/, 'callingCode'],
  [
    /phone|\b(mobile?|mob|cell|tel|telefono?|telefone|movil|celular|portable|handy|whatsapp|sms)\b|^(contact )?numbers?$|^contact no$/,
    'phone',
  ],
  [/\b(first|given|fore) ?names?$|^(first|prenom|vorname)$/, 'givenName'],
  [/^(middle|additional) ?name$/, 'middleName'],
  [/\b(last|family|sur) ?name$|^(last|apellidos?|nachname)$/, 'familyName'],
  [/^(nick ?name|file as|organization( 1)? name|company( name)?|household)$/, 'fallbackName'],
  // Beside a name column, these may hold a yes or no, or the name of a companion.
  [/^(guest|member|contact|attendee|invitee|person|parent|who)$/, 'implicitName'],
  [
    /\byour (full )?name$|^(full|display|guest|member|contact|attendee|invitee|parent( s)?)? ?names?( s)?$|^(nom|nombre|nome)$/,
    'fullName',
  ],
];

function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Ignores letter case, accents and punctuation in `header`. */
export function getColumnType(header: string): ColumnType | null {
  const words = normalizeHeader(header);
  return COLUMN_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

/** An excluded column is never read, whatever its cells look like. */
export function isExcludedColumn(header = ''): boolean {
  return EXCLUDED_COLUMN_PATTERN.test(normalizeHeader(header));
}

export function isMobileLabel(label: string): boolean {
  return /mobil|cell|iphone|m[oó]vil|celular|portable|handy/i.test(label);
}
