const TITLE_PATTERN =
  /^(mrs?|ms|miss|dr|prof|rev|pastor|rabbi|imam|coach|aunt(ie|y)?|uncle|cousin|grand[mp]a|granny|nana)\.?$/i;
const HOUSEHOLD_PATTERN = /^the | (&|and) | family$/i;
const NAME_SUFFIX_PATTERN = /, ?(jr|sr|ii|iii|iv|md|phd|esq)\.?$/i;

/** Guesses the given name in `Noor Haddad` or `Haddad, Noor`. Titles and household names stay. */
export function inferGivenName(fullName: string): string {
  const [firstPart = '', secondPart] = fullName.replace(NAME_SUFFIX_PATTERN, '').split(',');
  const name = secondPart?.trim() || firstPart.trim();
  if (HOUSEHOLD_PATTERN.test(name)) return name;
  const words = name.split(/\s+/);
  return words.slice(0, TITLE_PATTERN.test(words[0] ?? '') ? 2 : 1).join(' ');
}
