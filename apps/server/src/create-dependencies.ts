import { fileURLToPath } from 'node:url';
import { createPhotoStorage } from './adapters/create-photo-storage';
import { createPushSender } from './adapters/create-push-sender';
import { createSmsSender } from './adapters/create-sms-sender';
import { createDatabase } from './database/database';
import { systemClock } from './infrastructure/clock';
import { readConfig } from './infrastructure/config/config';
import type { Environment } from './infrastructure/config/settings';
import type { ServerDependencies } from './infrastructure/server-context';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** Creates the real adapters for the production entry points. */
export async function createDependencies(environment: Environment): Promise<ServerDependencies> {
  const config = readConfig(environment, WEB_DIRECTORY);
  return {
    config,
    clock: systemClock,
    smsSender: createSmsSender(environment),
    pushSender: createPushSender(environment),
    photoStorage: await createPhotoStorage(environment),
    database: createDatabase(
      config.databaseUrl,
      config.databasePoolSize,
      config.statementTimeoutMs,
    ),
  };
}
