import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DiskPhotoStorage } from '@potluck/server/adapters/disk-photo-storage';
import { buildServer } from '@potluck/server/build-server';
import { createDatabase } from '@potluck/server/database/database';
import { migrateDatabase } from '@potluck/server/database/migrate';
import { systemClock } from '@potluck/server/infrastructure/clock';
import { exitWithError } from '@potluck/server/infrastructure/config/startup-error';
import { seedDemoData } from './demo/seed-demo-data';
import { readDevConfig } from './dev-config';
import { FakePushSender } from './fakes/fake-push-sender';
import { FakeSmsSender } from './fakes/fake-sms-sender';
import { findFreePort } from './find-free-port';
import { startMetro } from './metro-process';
import { registerMetroProxy } from './metro-proxy';
import { printAddresses } from './print-addresses';
import { registerSentMessagesPage } from './sent-messages-page';

const DATA_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));
const DEFAULT_METRO_PORT = 8081;

async function main(): Promise<void> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const config = await readDevConfig(DATA_DIRECTORY);
  const metroPort = await findFreePort(Number(process.env.METRO_PORT ?? DEFAULT_METRO_PORT));
  const metro = startMetro({ metroPort, serverPort: config.port });

  const database = createDatabase(config.databaseUrl);
  await migrateDatabase(database);
  const senders = {
    smsSender: new FakeSmsSender(path.join(DATA_DIRECTORY, 'sms.log')),
    pushSender: new FakePushSender(),
  };
  const photoStorage = new DiskPhotoStorage(path.join(DATA_DIRECTORY, 'photos'));
  const dependencies = { config, database, clock: systemClock, photoStorage, ...senders };
  await seedDemoData(dependencies);
  const { app, jobRunner } = await buildServer(dependencies);
  senders.smsSender.on('sent', ({ to, body }) => console.log(`Text to ${to}: ${body}`));

  registerSentMessagesPage(app, senders);
  await app.register((scope) => registerMetroProxy(scope, metroPort));
  await metro.waitUntilListening();
  await app.listen({ host: config.host, port: config.port });
  jobRunner.start();
  console.log('Building the app. The first start takes about a minute.');
  await metro.buildWebBundle();
  printAddresses(config, metroPort);
}

// Unlike the default handling of a signal, `process.exit` runs the hook that stops Metro.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
main().catch(exitWithError);
