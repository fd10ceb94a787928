import type { PushDevice } from '@potluck/contract/notifications';
import { sql } from 'kysely';
import type { Database } from '../../../database/database';
import type { AuthenticatedSession } from '../../../infrastructure/access/authentication';
import type { ServerContext } from '../../../infrastructure/server-context';

export const MAX_PUSH_DEVICES_PER_USER = 10;

/** A token has one owner, so a shared device stops receiving the previous account's pushes. */
export async function registerPushDevice(
  { database, clock }: ServerContext,
  { userId, sessionId }: AuthenticatedSession,
  { token, platform }: PushDevice,
): Promise<void> {
  // Selecting from `session` inserts nothing when a simultaneous sign-out has won. The profile is
  // locked first, as in an account deletion.
  await sql`
    insert into push_device (token, user_id, session_id, platform, updated_at)
    select ${token}, user_id, id, ${platform}, ${clock.getNow()} from session
    where id = ${sessionId} and user_id = (select id from profile where id = ${userId} for key share)
    for key share
    on conflict (token) do update set
      user_id = excluded.user_id, session_id = excluded.session_id,
      platform = excluded.platform, updated_at = excluded.updated_at
  `.execute(database);
  await sql`
    delete from push_device where token in (
      select token from push_device where user_id = ${userId}
      order by token = ${token} desc, updated_at desc offset ${MAX_PUSH_DEVICES_PER_USER})
  `.execute(database);
}

export async function unregisterPushDevice(
  { database }: ServerContext,
  { sessionId }: AuthenticatedSession,
): Promise<void> {
  await database.deleteFrom('pushDevice').where('sessionId', '=', sessionId).execute();
}

export async function deletePushDevices(database: Database, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await sql`delete from push_device where token = any(${tokens})`.execute(database);
}
