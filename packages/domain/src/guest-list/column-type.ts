export type ColumnType =
  'givenName' | 'middleName' | 'familyName' | 'fullName' | 'fallbackName' | 'phone';

/** The first match decides. `null` excludes a column that a later pattern would match. */
const COLUMN_PATTERNS: [RegExp, ColumnType | null][] = [
  [
    /phonetic|yomi|fax|pager|assistant|manager|emergency|spouse|company main|radio|tty|label|type|prefix|suffix|mail/,
    null,
  ],
  [
    /phone|\b(mobile?|mob|cell|tel|telefono?|telefone|movil|celular|portable|handy|whatsapp|sms)\b|^(contact )?numbers?$|^contact no$/,
    'phone',
  ],
  [/\b(first|given|fore) ?names?$|^(first|prenom|vorname)$/, 'givenName'],
  [/^(middle|additional) ?name$/, 'middleName'],
  [/\b(last|family|sur) ?name$|^(last|apellidos?|nachname)$/, 'familyName'],
  [/^(nick ?name|file as|organization( 1)? name|company( name)?)$/, 'fallbackName'],
  [
    /\byour (full )?name$|^(full|display|guest|member|contact|attendee|invitee)? ?names?( s)?$|^(guest|member|contact|attendee|invitee|person|household|who|nom|nombre|nome)$/,
    'fullName',
  ],
];

/** Ignores letter case, accents and punctuation in `header`. */
export function getColumnType(header: string): ColumnType | null {
  const words = header
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return COLUMN_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export function isMobileLabel(label: string): boolean {
  return /mobil|cell|iphone|m[oó]vil|celular|portable|handy/i.test(label);
}
