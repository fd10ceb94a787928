import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server';
import { createDependencies } from './create-dependencies';
import { DatabaseUnavailableError } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { exitWithError, StartupError } from './infrastructure/settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
  const dependencies = await createDependencies(process.env);
  const { config, database } = dependencies;
  await migrateDatabase(database).catch((error: unknown) => {
    throw error instanceof DatabaseUnavailableError
      ? new StartupError(`DATABASE_URL: ${error.message}`)
      : error;
  });

  const { app, jobRunner } = await buildServer(dependencies);
  await app.listen({ host: config.host, port: config.port }).catch((error: Error) => {
    throw new StartupError(`HOST and PORT: ${error.message}`);
  });
  if (config.shouldRunJobs) jobRunner.start();
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error, signal }) => {
    app.log[error ? 'error' : 'info']({ err: error, signal }, 'shutting down');
    await app.close();
    await database.destroy();
  });
}

main().catch(exitWithError);
