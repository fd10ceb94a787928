import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { StartupError } from '@potluck/server/infrastructure/config/startup-error';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_CODE = '42P04';
// SQLSTATE: unknown role, wrong password, and no CREATEDB privilege.
const ROLE_ERROR_CODES = ['28000', '28P01', '42501'];

/** `DATABASE_URL`, or else the local server as `psql` reaches it: by socket, as the OS user. */
function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`;
}

function convertToStartupError({ code = '', message }: NodeJS.ErrnoException): StartupError {
  return new StartupError(
    ROLE_ERROR_CODES.includes(code)
      ? `PostgreSQL refused the role (${message}). Run: sudo -u postgres createuser --createdb "$(whoami)", or set DATABASE_URL.`
      : `Cannot use PostgreSQL (${message || code}). Start the server, or set DATABASE_URL.`,
  );
}

async function executeAdminStatements(...statements: string[]): Promise<void> {
  const client = new pg.Client(getServerUrl());
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } catch (error) {
    const isDuplicate = error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_CODE;
    if (!isDuplicate) throw error instanceof Error ? convertToStartupError(error) : error;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await executeAdminStatements(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const databaseName = `potluck_temporary_${randomBytes(8).toString('hex')}`;
  return {
    databaseUrl: await ensureDatabase(databaseName, templateName),
    // `with (force)` is refused while autovacuum is connected; a plain drop stops that worker itself.
    dropDatabase: () =>
      executeAdminStatements(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = '${databaseName}' and usename = current_user`,
        `drop database ${databaseName}`,
      ),
  };
}
