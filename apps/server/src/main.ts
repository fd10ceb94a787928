import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server';
import { createDependencies } from './create-dependencies';
import { createDatabase } from './database/database';
import { DatabaseUnavailableError } from './database/database-errors';
import { migrateDatabase } from './database/migrate';
import { exitWithError, StartupError } from './infrastructure/config/startup-error';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Uses a connection without timeouts: a migration, or the wait for another process's, may be long. */
async function runMigrations(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl, 1);
  await migrateDatabase(database).catch((error: unknown) => {
    throw error instanceof DatabaseUnavailableError
      ? new StartupError(`DATABASE_URL: ${error.message}`)
      : error;
  });
  await database.destroy();
}

async function main(): Promise<void> {
  const dependencies = await createDependencies(process.env);
  const { config, database } = dependencies;
  await runMigrations(config.databaseUrl);

  const { app, jobRunner } = await buildServer(dependencies);
  await app.listen({ host: config.host, port: config.port }).catch((error: Error) => {
    throw new StartupError(`HOST and PORT: ${error.message}`);
  });
  if (config.shouldRunJobs) jobRunner.start();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error, signal }) => {
    app.log[error ? 'error' : 'info']({ err: error, signal }, 'shutting down');
    await Promise.all([jobRunner.stop(), app.close()]);
    await database.destroy();
  });
}

main().catch(exitWithError);
