const PHONE_QUERY_PATTERN = /^[\s()+.-]*\d[\d\s()+.-]*$/;

/** Removes the differences that a search ignores: letter case, accents and repeated whitespace. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim().toLowerCase();
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Matches normalized text that has every word of `query` in any order, or a number's digits. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = PHONE_QUERY_PATTERN.test(query)
    ? [extractDigits(query)]
    : normalizeSearchText(query).split(/[ ,]/);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
