import { ApiError, type ErrorResponse } from '@potluck/contract/errors';
import { getPrincipalKey } from '@potluck/domain/principal';
import { sql } from 'kysely';
import { defineBatchedStatement } from '../../database/batching/batched-statement';
import type { Database, Tables, Transaction } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';
import type { EventCaller } from '../access/event-access';

// The condition inserts nothing when the command deleted the event.
const RESPONSE_INSERT = defineBatchedStatement<Tables['idempotencyRecord']>(
  { eventId: 'uuid', principalKey: 'text', idempotencyKey: 'text', response: 'jsonb' },
  sql`
    insert into idempotency_record (event_id, principal_key, idempotency_key, response)
    select * from input where (select true from event where id = input.event_id)`,
);

export function storeResponse(
  transaction: Transaction,
  { eventId, principal, idempotencyKey }: EventCaller,
  response: object,
): void {
  if (!idempotencyKey) return;
  const principalKey = getPrincipalKey(principal);
  transaction.queueRow(RESPONSE_INSERT, { eventId, principalKey, idempotencyKey, response });
}

/** Returns the response of a used idempotency key, for an operation that works before its command. */
export async function findFirstResponse<Response extends object>(
  database: Database,
  { eventId, principal, idempotencyKey }: EventCaller,
): Promise<Response | undefined> {
  if (!idempotencyKey) return undefined;
  const { rows } = await sql<{ response: Response }>`
    select response from idempotency_record
    where event_id = ${eventId} and principal_key = ${getPrincipalKey(principal)}
      and idempotency_key = ${idempotencyKey}
  `.execute(database);
  return rows[0] && replayFirstResponse(rows[0].response);
}

/** Returns the stored result of a command, or throws its stored refusal. */
export function replayFirstResponse<Response extends object>(
  firstResponse: Response & { refusal?: ErrorResponse },
): Response {
  const { refusal } = firstResponse;
  if (refusal) throw new ApiError(refusal.code, refusal.message, refusal.details);
  return firstResponse;
}

/**
 * Makes the refusal of a rolled-back command final for its key. Otherwise a delayed duplicate,
 * from a timed-out attempt or a second browser tab, could succeed after the client's later writes.
 * A duplicate that succeeded since the rollback holds the key, and its response is returned.
 */
export async function storeRefusal(
  database: Database,
  { eventId, principal, idempotencyKey }: EventCaller,
  error: unknown,
): Promise<object> {
  const isFinal = error instanceof ApiError && error.statusCode < 429;
  // Only a participant may add rows to an event.
  if (!idempotencyKey || !isFinal || error.code === 'EVENT_NOT_FOUND') throw error;
  const response = {
    refusal: { code: error.code, message: error.message, details: error.details },
  };
  const { rows } = await sql<{ response: object }>`
    insert into idempotency_record (event_id, principal_key, idempotency_key, response)
    select id, ${getPrincipalKey(principal)}, ${idempotencyKey}, ${response} from event where id = ${eventId}
    for share
    on conflict (event_id, principal_key, idempotency_key) do update set response = idempotency_record.response
    returning response
  `.execute(database);
  return replayFirstResponse(rows[0]?.response ?? response);
}

/**
 * Deletes the records of an account and of its participants' links, merged ones included. They
 * connect the account's tombstones with each other, and hold the previews of its photos.
 */
export async function deleteAccountIdempotencyRecords(
  transaction: Transaction,
  userId: string,
  participants: Pick<ParticipantRow, 'id' | 'eventId'>[],
): Promise<void> {
  const mergedParticipants = await transaction
    .selectFrom('mergedParticipant')
    .select('id')
    .where('targetId', '=', sql<string>`any(${participants.map(({ id }) => id)})`)
    .execute();
  const linkKeys = [...participants, ...mergedParticipants].map(({ id }) =>
    getPrincipalKey({ type: 'link', participantId: id }),
  );
  await sql`
    delete from idempotency_record
    where event_id = any(${participants.map(({ eventId }) => eventId)}::uuid[])
      and principal_key = any(${[getPrincipalKey({ type: 'session', userId }), ...linkKeys]})
  `.execute(transaction);
}
