// The server of one end-to-end worker, which forks it and passes every setting.
import { DiskPhotoStorage } from '@potluck/server/adapters/disk-photo-storage';
import { buildServer } from '@potluck/server/build-server';
import { createDatabase } from '@potluck/server/database/database';
import { migrateDatabase } from '@potluck/server/database/migrate';
import { readConfig } from '@potluck/server/infrastructure/config/config';
import { registerControlRoutes } from './control-routes';
import { FakePushSender } from './fakes/fake-push-sender';
import { FakeSmsSender } from './fakes/fake-sms-sender';
import { OffsetClock } from './fakes/offset-clock';

const [webDirectory, photoDirectory] = process.argv.slice(2);
if (!photoDirectory) throw new Error('usage: e2e-main.ts <webDirectory> <photoDirectory>');
process.on('disconnect', () => process.exit());

const config = readConfig(process.env, webDirectory);
const database = createDatabase(config.databaseUrl, config.databasePoolSize);
const fakes = {
  clock: new OffsetClock(),
  smsSender: new FakeSmsSender(),
  pushSender: new FakePushSender(),
};
await migrateDatabase(database);
const server = await buildServer({
  config,
  database,
  photoStorage: new DiskPhotoStorage(photoDirectory),
  ...fakes,
});
registerControlRoutes(server, fakes);

await server.app.listen({ host: config.host, port: config.port });
server.jobRunner.start();
process.send?.('listening');
