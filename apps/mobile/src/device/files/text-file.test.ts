import { expect, test } from 'vitest';
import { MAX_TEXT_FILE_BYTES, readTextFile, TextFileTooLargeError } from './text-file';

test.each(['', '\uFEFF'])('decodes UTF-8 with the prefix %j', async (prefix) => {
  expect(await readTextFile(new Blob([prefix, 'Zoë O’Neil']))).toBe('Zoë O’Neil');
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFZoë', 'utf16le')],
  ['Windows-1252', Buffer.from('Zoë Lin', 'latin1')],
])('refuses %s', async (_encoding, content) => {
  await expect(readTextFile(new Blob([content]))).rejects.toThrow(TypeError);
});

test('reads a file at the size limit and refuses one more byte', async () => {
  const readBytes = (byteCount) => readTextFile(new Blob([Buffer.alloc(byteCount)]));
  expect((await readBytes(MAX_TEXT_FILE_BYTES)).length).toBe(MAX_TEXT_FILE_BYTES);
  await expect(readBytes(MAX_TEXT_FILE_BYTES + 1)).rejects.toThrow(TextFileTooLargeError);
});
