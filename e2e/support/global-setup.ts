import checkPostgres from '@potluck/server/testing/check-postgres';
import { findChromiumPath } from './find-chromium-path';
import { ensureWebExport } from './web-export';

export default async function prepareTestRun() {
  if (!findChromiumPath()) {
    console.error(
      'Cannot find Chromium. Install it so that `chromium` is on PATH, or set CHROMIUM_PATH.',
    );
    process.exit(1);
  }
  await checkPostgres();
  ensureWebExport();
}
