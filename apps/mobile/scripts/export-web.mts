// Exports the Expo project in the working directory to `dist`.
// `--no-minify` also skips compression, for a build that only tests load.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { addCompileHints } from './add-compile-hints.mjs';
import { addOfflineSupport } from './add-offline-support.mjs';
import { compressAssets } from './compress-assets.mjs';

const OUTPUT_DIRECTORY = 'dist';

const exportFlags = process.argv.slice(2);
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status: exitCode } = spawnSync(
  process.execPath,
  [expoCliPath, 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, ...exportFlags],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
if (exitCode !== 0) process.exit(exitCode ?? 1);

await addCompileHints(OUTPUT_DIRECTORY);
await addOfflineSupport(OUTPUT_DIRECTORY);
if (!exportFlags.includes('--no-minify')) await compressAssets(OUTPUT_DIRECTORY);
