import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@potluck/dev-server/find-free-port';
import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';
import { LOCAL_SETTINGS } from '@potluck/dev-server/local-settings';
import { ROOT_DIRECTORY, WEB_DIRECTORY } from './paths';

const SESSION_SECRET = 'a-session-secret-for-end-to-end-tests';

/** Starts a server with fakes, a database and a photo directory of its own. */
export async function startServerProcess() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'potluck-photos-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const childProcess = fork('dev/server/src/e2e-main.ts', [WEB_DIRECTORY, photoDirectory], {
    cwd: ROOT_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      SESSION_SECRET,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...LOCAL_SETTINGS,
    },
  });
  const exitPromise = once(childProcess, 'exit');

  async function stopServer() {
    childProcess.kill();
    await exitPromise;
    await Promise.all([dropDatabase(), rm(photoDirectory, { recursive: true })]);
  }

  const [startResult] = await Promise.race([once(childProcess, 'message'), exitPromise]);
  if (startResult !== 'listening') {
    await stopServer();
    throw new Error(`the server exited with code ${startResult} before listening`);
  }
  return { url, databaseUrl, photoDirectory, sessionSecret: SESSION_SECRET, stopServer };
}
