import { mkdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStorage } from '../infrastructure/adapter-interfaces/photo-storage';

export class DiskPhotoStorage implements PhotoStorage {
  constructor(private readonly directory: string) {}

  async writeFile(key: string, content: Buffer): Promise<void> {
    const filePath = path.join(this.directory, key);
    async function writeContent() {
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
      await writeFile(filePath, content, { flush: true });
    }
    // `deleteFile` may remove the empty directory between the two calls.
    await writeContent().catch(writeContent);
  }

  readFile(key: string): Promise<Buffer | null> {
    return readFile(path.join(this.directory, key)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    });
  }

  async deleteFile(key: string): Promise<void> {
    const filePath = path.join(this.directory, key);
    await rm(filePath, { force: true });
    // `rmdir` fails until the directory's last file is deleted.
    await rmdir(path.dirname(filePath)).catch(() => undefined);
  }
}
