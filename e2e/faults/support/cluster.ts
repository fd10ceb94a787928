import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@potluck/dev-server/find-free-port';
import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';
import { startFakeExpoPushServer } from '@potluck/server/testing/providers/fake-expo-push-server';
import { startFakeTwilioServer } from '@potluck/server/testing/providers/fake-twilio-server';
import { createTestClient } from '@potluck/server/testing/test-client';
import pg from 'pg';
import { onTestFailed, onTestFinished } from 'vitest';
import { connectToServer } from '../../support/remote-server';
import { ProductionProcess } from './production-process';
import { startTcpProxy } from './tcp-proxy';

const SHARED_SETTINGS = {
  DATABASE_POOL_SIZE: '5',
  SESSION_SECRET: 'a-session-secret-for-the-fault-tests',
  PUBLIC_URL: 'https://potluck.example',
  SUPPORT_EMAIL: 'support@potluck.example',
  SMS_ALLOWED_REGIONS: 'US',
};

async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const databaseProxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  const proxyUrl = `postgresql://${credentials}@127.0.0.1:${databaseProxy.port}/${database}`;
  return { databaseProxy, proxyUrl };
}

/** Each server reaches PostgreSQL through a proxy of its own; `database` bypasses it. */
async function startServer(settings) {
  const { DATABASE_URL: databaseUrl, SESSION_SECRET: sessionSecret } = settings;
  const { databaseProxy, proxyUrl } = await startDatabaseProxy(databaseUrl);
  const port = await findFreePort();
  const address = `http://127.0.0.1:${port}`;
  const serverProcess = new ProductionProcess({ ...settings, DATABASE_URL: proxyUrl, PORT: port });
  const { app, clock, context, database } = connectToServer({
    url: address,
    databaseUrl,
    sessionSecret,
  });
  onTestFailed(() => console.error(`errors of ${address}:`, serverProcess.listErrorMessages()));
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
    databaseProxy.refuseConnections();
    await context.changePublisher.close();
    await database.destroy();
  });
  await serverProcess.start();
  return {
    address,
    port,
    app,
    clock,
    context,
    database,
    databaseProxy,
    process: serverProcess,
    anonymous: createTestClient(app),
    /** Returns a client that sends the credentials of `user` to this server. */
    createClient: (user) => createTestClient(app, user.credentialHeaders),
  };
}

/** Creates an empty database, a photo directory and providers, which last until the test ends. */
export async function createCluster(settingOverrides = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'potluck-faults-'));
  const smsProvider = await startFakeTwilioServer();
  const pushProvider = await startFakeExpoPushServer();
  onTestFinished(async () => {
    await Promise.all([smsProvider.close(), pushProvider.close()]);
    await Promise.all([dropDatabase(), rm(directory, { recursive: true })]);
  });
  const settings = {
    ...SHARED_SETTINGS,
    ...smsProvider.environment,
    ...pushProvider.environment,
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: path.join(directory, 'photos'),
    ...settingOverrides,
  };
  return {
    directory,
    settings,
    smsProvider,
    pushProvider,
    startServer: () => startServer(settings),
    startServers: (serverCount) =>
      Promise.all(Array.from({ length: serverCount }, () => startServer(settings))),
  };
}
