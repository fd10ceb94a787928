import { PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  modifiedAt: Date;
  /** Resolves to `null` for a file that was deleted during the download, which is left out. */
  readContent(): Promise<Buffer | null>;
}

async function addEntries(zipFile: ZipFile, entries: ZipEntry[]): Promise<void> {
  for (const { name, modifiedAt, readContent } of entries) {
    const content = await readContent();
    if (!content) continue;
    // `addBuffer` would ignore backpressure and retain every buffer until the archive ends.
    const contentStream = new PassThrough().end(content);
    zipFile.addReadStream(contentStream, name, { compress: false, mtime: modifiedAt });
    await finished(contentStream);
  }
  zipFile.end();
}

/** Reads an entry only when the consumer has taken the earlier ones, so memory stays constant. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const zipFile = new ZipFile();
  const outputStream = zipFile.outputStream.pipe(new PassThrough());
  addEntries(zipFile, entries).catch((error: Error) => outputStream.destroy(error));
  return outputStream;
}
