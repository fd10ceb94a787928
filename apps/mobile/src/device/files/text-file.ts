export const TEXT_FILE_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];
export const MAX_TEXT_FILE_BYTES = 5 * 1024 * 1024;

export class TextFileTooLargeError extends Error {}

/** Rejects when `file` is not UTF-8, rather than returning garbled names. */
export async function readTextFile(file: {
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}): Promise<string> {
  if (file.size > MAX_TEXT_FILE_BYTES) {
    throw new TextFileTooLargeError(`file size ${file.size} exceeds ${MAX_TEXT_FILE_BYTES} bytes`);
  }
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
}
