import { expect, test } from 'vitest';
import { splitTextLinks } from './text-links';

test.each([
  ['Recipe: https://example.com/pie?a=1&b=2.', ['https://example.com/pie?a=1&b=2']],
  [
    '(see www.example.com)\nor http://example.org',
    ['https://www.example.com', 'http://example.org'],
  ],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com noor@example.com', []],
  ['Mac & cheese\n<3 🥧', []],
])('%j keeps its text and has the links %j', (body, expectedUrls) => {
  const segments = splitTextLinks(body);
  expect(segments.map(({ text }) => text).join('')).toBe(body);
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});
