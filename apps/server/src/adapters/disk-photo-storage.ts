import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStorage } from '../infrastructure/photo-storage';

export class DiskPhotoStorage implements PhotoStorage {
  constructor(private readonly directory: string) {}

  async writeFile(key: string, content: Uint8Array): Promise<void> {
    const filePath = path.join(this.directory, key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }
}
