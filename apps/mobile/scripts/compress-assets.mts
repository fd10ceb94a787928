import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|webmanifest|svg|ttf|ico)$/;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes the `.br` and `.gz` variants that the server sends instead of compressing per request. */
export async function compressAssets(directory: string): Promise<void> {
  const relativePaths = await readdir(directory, { recursive: true });
  await Promise.all(
    relativePaths
      .filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
      .map((relativePath) => compressFile(path.join(directory, relativePath))),
  );
}
