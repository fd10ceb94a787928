import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeClock } from '@potluck/dev-server/fakes/fake-clock';
import { FakePushSender } from '@potluck/dev-server/fakes/fake-push-sender';
import { FakeSmsSender } from '@potluck/dev-server/fakes/fake-sms-sender';
import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';
import { LOCAL_SETTINGS } from '@potluck/dev-server/local-settings';
import { afterAll, beforeEach, vi } from 'vitest';
import { DiskPhotoStorage } from '../src/adapters/disk-photo-storage';
import { buildServer } from '../src/build-server';
import { createDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { readConfig } from '../src/infrastructure/config/config';
import { createTestClient } from './test-client';

export const TEST_START_TIME = '2027-06-01T12:00:00.000Z';
export const TEST_PUBLIC_URL = 'https://potluck.example';

async function countQueries({ pool }, runAction) {
  const querySpies = new Map();
  const spyOnClient = (client) => querySpies.set(client, vi.spyOn(client, 'query'));
  pool.on('acquire', spyOnClient);
  await runAction();
  pool.off('acquire', spyOnClient);
  const queries = [...querySpies.values()].flatMap((spy) => spy.mock.calls.map(([query]) => query));
  for (const spy of querySpies.values()) spy.mockRestore();
  // NOTIFY runs after the response, in batches that span requests.
  return queries.filter(({ text }) => !/^(begin|commit|select pg_notify)/.test(text)).length;
}

/**
 * Builds a server on a database of its own for the calling test file. Jobs run only through
 * `runPendingJobs`, and the clock returns to `TEST_START_TIME` before each test.
 */
export async function createTestServer({ environment = {}, ...dependencyOverrides } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'potluck-photos-'));
  const dependencies = {
    config: readConfig({
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: 'a-session-secret-that-only-tests-use',
      PUBLIC_URL: TEST_PUBLIC_URL,
      ...LOCAL_SETTINGS,
      ...environment,
    }),
    database: createDatabase(databaseUrl),
    clock: new FakeClock(TEST_START_TIME),
    smsSender: new FakeSmsSender(),
    pushSender: new FakePushSender(),
    photoStorage: new DiskPhotoStorage(photoDirectory),
    ...dependencyOverrides,
  };
  await migrateDatabase(dependencies.database);
  const { app, context, jobRunner } = await buildServer(dependencies);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });

  beforeEach(() => dependencies.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await app.close();
    await dependencies.database.destroy();
    await Promise.all([dropDatabase(), rm(photoDirectory, { recursive: true })]);
  });

  return {
    ...dependencies,
    app,
    context,
    address,
    photoDirectory,
    anonymous: createTestClient(app),
    runPendingJobs: () => jobRunner.runPendingJobs(),
    runScheduledTasks: () => jobRunner.runScheduledTasks(),
    /** Counts the statements of `runAction`, without BEGIN and COMMIT. */
    countQueries: (runAction) => countQueries(dependencies.database, runAction),
  };
}
