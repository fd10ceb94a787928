import { once } from 'node:events';
import type { PassThrough, Readable } from 'node:stream';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  modifiedAt: Date;
  /** Resolves to `null` for a file that was deleted during the download, which is left out. */
  readContent(): Promise<Buffer | null>;
}

/** Reads an entry only when the consumer has taken the earlier ones, so memory stays constant. */
export function createZipStream(entries: ZipEntry[]): Readable {
  const zipFile = new ZipFile();
  const outputStream = zipFile.outputStream as PassThrough;

  async function addEntries(): Promise<void> {
    for (const { name, modifiedAt, readContent } of entries) {
      if (outputStream.destroyed) return;
      const content = await readContent();
      if (content) zipFile.addBuffer(content, name, { compress: false, mtime: modifiedAt });
      // yazl ignores backpressure for buffers, and may defer their write by one turn.
      await waitForImmediate();
      if (outputStream.writableNeedDrain) await once(outputStream, 'drain');
    }
    zipFile.end();
  }

  addEntries().catch((error: Error) => outputStream.destroy(error));
  return outputStream;
}
