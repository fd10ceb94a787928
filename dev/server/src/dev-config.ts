import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig, type Config } from '@potluck/server/infrastructure/config';
import { findFreePort } from './find-free-port';
import { listLanAddresses } from './lan-addresses';
import { ensureDatabase } from './local-postgres';

const DEFAULT_PORT = 3000;
const DEFAULT_DATABASE_NAME = 'potluck_development';

/** Phones on the same network reach the server, so even its development secret is not a constant. */
function ensureSessionSecret(dataDirectory: string): string {
  const secretPath = path.join(dataDirectory, 'session-secret');
  if (!existsSync(secretPath))
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(secretPath, 'utf8');
}

/** Gives every required setting a development default, and creates the development database. */
export async function readDevConfig(dataDirectory: string): Promise<Config> {
  const databaseUrl = await ensureDatabase(process.env.DEV_DATABASE_NAME ?? DEFAULT_DATABASE_NAME);
  const port = await findFreePort(Number(process.env.PORT ?? DEFAULT_PORT));
  const origins = ['localhost', '127.0.0.1', ...listLanAddresses()].map(
    (host) => `http://${host}:${port}`,
  );
  return readConfig({
    SESSION_SECRET: ensureSessionSecret(dataDirectory),
    PUBLIC_URL: origins[0],
    ADDITIONAL_ORIGINS: origins.join(','),
    HOST: '0.0.0.0',
    SUPPORT_EMAIL: 'support@potluck.example',
    SMS_ALLOWED_REGIONS: '*',
    LOG_LEVEL: 'error',
    LOAD_SHEDDING: 'false',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
  });
}
