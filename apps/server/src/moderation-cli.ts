import { buildServer } from './build-server';
import { createDependencies } from './create-dependencies';
import { parseOperatorCommand } from './features/moderation/reports/operator-commands';
import { exitWithError } from './infrastructure/config/startup-error';

async function main(): Promise<void> {
  const runCommand = parseOperatorCommand(process.argv.slice(2));
  const dependencies = await createDependencies(process.env);
  const config = { ...dependencies.config, webDirectory: undefined };
  // This process neither listens nor runs jobs: the running servers notify and delete files.
  const { app, context } = await buildServer({ ...dependencies, config });
  try {
    console.log(await runCommand(context));
  } finally {
    await app.close();
    await dependencies.database.destroy();
  }
}

main().catch(exitWithError);
