import { ApiError, type ErrorResponse } from '@potluck/contract/errors';
import type { TransferLinkWritesInput } from '@potluck/contract/links';
import { getPrincipalKey } from '@potluck/domain/principal';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { lockEventsWithoutVersioning } from '../../infrastructure/lock-events';
import { runTransaction } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

const TRANSFERRED_KEY_REFUSAL: ErrorResponse = {
  code: 'UNAUTHENTICATED',
  message: 'Idempotency-Key was transferred to the account of this link',
  details: {},
};

/** The account owns its own rows, and those that were merged into one. */
function requireOwnParticipant(database: Database, userId: string, participantId: string) {
  return database
    .selectFrom('participant')
    .select('eventId')
    .where('userId', '=', userId)
    .where(
      'id',
      '=',
      sql<string>`coalesce((select target_id from merged_participant where id = ${participantId}), ${participantId})`,
    )
    .executeTakeFirstOrThrow(
      () => new ApiError('ACCOUNT_LINK_REFUSED', `participant ${participantId} is not the caller`),
    );
}

/**
 * Lets an account repeat requests that its personal link may have sent. A key that the link has
 * used keeps its outcome, unless it was refused for lack of an account. An unused key is closed to
 * the link, because its request may still be in transit.
 */
export function transferLinkWrites(
  context: ServerContext,
  session: AuthenticatedSession,
  { participantId, idempotencyKeys }: TransferLinkWritesInput,
) {
  return runTransaction(context, async (scope) => {
    const { transaction } = scope;
    const { eventId } = await requireOwnParticipant(transaction, session.userId, participantId);
    const linkKey = getPrincipalKey({ type: 'link', participantId });
    await lockEventsWithoutVersioning(scope, [eventId]);
    await sql`
      with link_record as (
        insert into idempotency_record (event_id, principal_key, idempotency_key, response)
        select id, ${linkKey}, unnest(${[...new Set(idempotencyKeys)]}::text[]), ${{ refusal: TRANSFERRED_KEY_REFUSAL }}
        from event where id = ${eventId}
        on conflict (event_id, principal_key, idempotency_key) do update set response = idempotency_record.response
        returning *
      )
      insert into idempotency_record (event_id, principal_key, idempotency_key, response)
      select event_id, ${getPrincipalKey(session)}, idempotency_key, response from link_record
      where response #>> '{refusal,code}' in (${TRANSFERRED_KEY_REFUSAL.code}, 'SIGN_IN_REQUIRED') is not true
      on conflict do nothing
    `.execute(transaction);
    return { eventId };
  });
}
