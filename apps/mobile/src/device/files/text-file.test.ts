import { expect, test } from 'vitest';
import { MAX_TEXT_FILE_BYTES, readTextFile, TextFileTooLargeError } from './text-file';

test.each([
  ['UTF-8', Buffer.from('Zoë O’Neil')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFZoë O’Neil')],
  ['UTF-16', Buffer.from('\uFEFFZoë O’Neil', 'utf16le')],
  ['Windows-1252', Buffer.from('Zo\xEB O\x92Neil', 'latin1')],
])('decodes %s', async (_encoding, content) => {
  expect((await readTextFile('guests.csv', new Blob([content]))).text).toBe('Zoë O’Neil');
});

test('reads a file at the size limit and refuses one more byte', async () => {
  const readBytes = (byteCount) => readTextFile('guests.csv', new Blob([Buffer.alloc(byteCount)]));
  expect((await readBytes(MAX_TEXT_FILE_BYTES)).text.length).toBe(MAX_TEXT_FILE_BYTES);
  await expect(readBytes(MAX_TEXT_FILE_BYTES + 1)).rejects.toThrow(TextFileTooLargeError);
});
