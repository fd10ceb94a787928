import { getPrincipalKey } from '@potluck/domain/principal';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { EventCaller } from '../access/event-access';

/** Returns the response of a used idempotency key, for an operation that works before its command. */
export async function findFirstResponse<Response>(
  database: Database,
  { eventId, principal, idempotencyKey }: EventCaller,
): Promise<Response | undefined> {
  if (!idempotencyKey) return undefined;
  const { rows } = await sql<{ response: Response }>`
    select response from idempotency_record
    where event_id = ${eventId} and principal_key = ${getPrincipalKey(principal)}
      and idempotency_key = ${idempotencyKey}
  `.execute(database);
  return rows[0]?.response;
}
