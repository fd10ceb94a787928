import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, WEB_DIRECTORY } from './paths';

const SOURCE_PATHS = ['apps/mobile', 'dev/app', 'packages', 'package-lock.json'];
const IGNORED_NAME_PATTERN = /^(\..*|node_modules|dist|testing|ios|android)$|\.test\.tsx?$/;
const SOURCE_HASH_PATH = path.join(WEB_DIRECTORY, '.source-hash');

function listSourceFiles(sourcePath: string): string[] {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

function computeSourceHash(): string {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const filePath of listSourceFiles(path.join(ROOT_DIRECTORY, sourcePath))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Exports `dev/app` unless the last export has the same source. `REUSE_WEB_EXPORT=1` accepts any. */
export function ensureWebExport(): void {
  const sourceHash = computeSourceHash();
  const exportedHash = existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8');
  if (exportedHash === sourceHash || (exportedHash && process.env.REUSE_WEB_EXPORT)) return;

  console.log('Exporting the browser build…');
  const {
    status: exitCode,
    stdout,
    stderr,
  } = spawnSync('npm run --silent build --workspace @potluck/dev-app', {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    shell: true,
  });
  if (exitCode !== 0) {
    console.error(stdout, stderr);
    process.exit(1);
  }
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
