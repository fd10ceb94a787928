import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig, type Config } from '@potluck/server/infrastructure/config/config';
import { findFreePort } from './find-free-port';
import { listLanAddresses } from './lan-addresses';
import { ensureDatabase } from './local-postgres';
import { LOCAL_SETTINGS } from './local-settings';

const DEFAULT_PORT = 3000;

/** Returns the hexadecimal value in `filePath`, which the first call generates. */
function ensureRandomValue(filePath: string, byteCount: number): string {
  if (!existsSync(filePath)) {
    writeFileSync(filePath, randomBytes(byteCount).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(filePath, 'utf8');
}

/** Gives every required setting a development default, and creates the development database. */
export async function readDevConfig(dataDirectory: string): Promise<Config> {
  // The database refers to photos in `dataDirectory`, so each checkout has its own.
  const databaseSuffix = ensureRandomValue(path.join(dataDirectory, 'database-suffix'), 4);
  const databaseUrl = await ensureDatabase(
    process.env.DEV_DATABASE_NAME ?? `potluck_development_${databaseSuffix}`,
  );
  const port = await findFreePort(Number(process.env.PORT ?? DEFAULT_PORT));
  const origins = ['localhost', '127.0.0.1', ...listLanAddresses()].map(
    (host) => `http://${host}:${port}`,
  );
  return readConfig({
    // Phones on the same network reach the server, so even this secret is not a constant.
    SESSION_SECRET: ensureRandomValue(path.join(dataDirectory, 'session-secret'), 32),
    PUBLIC_URL: origins[0],
    ADDITIONAL_ORIGINS: origins.join(','),
    HOST: '0.0.0.0',
    ...LOCAL_SETTINGS,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
  });
}
