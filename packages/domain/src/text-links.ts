import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

const ADDRESS_PUNCTUATION_PATTERN = /[.:]\S/;

/** Splits `text` without changing a character. Only http and https addresses become links. */
export function splitTextLinks(text: string): TextSegment[] {
  if (!ADDRESS_PUNCTUATION_PATTERN.test(text)) return [{ text }];
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return token.t === 'url' && /^https?:\/\//i.test(url)
      ? { text: token.v, url }
      : { text: token.v };
  });
}
