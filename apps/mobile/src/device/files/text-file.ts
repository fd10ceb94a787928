export const TEXT_FILE_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];
export const MAX_TEXT_FILE_BYTES = 5 * 1024 * 1024;

export interface TextFile {
  name: string;
  text: string;
}

export class TextFileTooLargeError extends Error {}

const WINDOWS_1252_CHARACTERS_FROM_0X80 = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

// Excel writes UTF-16 and Windows-1252 besides UTF-8, and `TextDecoder` on Hermes has only UTF-8.
function decodeText(content: ArrayBuffer): string {
  const bytes = new Uint8Array(content);
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    const codeUnits = new Uint16Array(content, 2, Math.floor(bytes.length / 2) - 1);
    return Array.from(codeUnits, (codeUnit) => String.fromCharCode(codeUnit)).join('');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return Array.from(
      bytes,
      (byte) => WINDOWS_1252_CHARACTERS_FROM_0X80[byte - 0x80] ?? String.fromCharCode(byte),
    ).join('');
  }
}

export async function readTextFile(
  name: string,
  file: { size: number; arrayBuffer(): Promise<ArrayBuffer> },
): Promise<TextFile> {
  if (file.size > MAX_TEXT_FILE_BYTES) {
    throw new TextFileTooLargeError(`file size ${file.size} exceeds ${MAX_TEXT_FILE_BYTES} bytes`);
  }
  return { name, text: decodeText(await file.arrayBuffer()) };
}
