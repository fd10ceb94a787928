import { createHash } from 'node:crypto';

/** A style sheet or script, with the hash source by which the content security policy admits it. */
export interface InlineSource {
  text: string;
  hashSource: string;
}

export function createInlineSource(text: string): InlineSource {
  return { text, hashSource: `'sha256-${createHash('sha256').update(text).digest('base64')}'` };
}

/** Joins `cssTexts` and strips their indentation. Call it once, at module level. */
export function createStyleSheet(...cssTexts: string[]): InlineSource {
  return createInlineSource(
    cssTexts
      .join('')
      .replace(/\s*([{};])\s*/g, '$1')
      .trim(),
  );
}
