import { getPrincipalKey } from '@potluck/domain/principal';
import { sql } from 'kysely';
import { defineBatchedStatement } from '../../database/batching/batched-statement';
import type { Transaction } from '../../database/database';
import type { EventRow, ParticipantRow } from '../../database/tables/events';
import { ACTOR_KEY_TYPES, ACTOR_SQL, getActorKey, type ActorKey } from '../access/actor-lookup';
import type { EventCaller } from '../access/event-access';

export interface LockedState {
  event: EventRow;
  participant: ParticipantRow | undefined;
  /** The stored response of the caller's idempotency key, found even after their removal. */
  firstResponse: object | null;
}

type CallerRow = (ParticipantRow | { id: null }) & {
  lockedEventId: string;
  firstResponse: object | null;
};

const LOCK_STATEMENTS = {
  wait: defineBatchedStatement<{ eventId: string }>(
    { eventId: 'uuid' },
    sql`update event set version = version + 1 where id = (select event_id from input) returning *`,
  ),
  skip: defineBatchedStatement<{ eventId: string }>(
    { eventId: 'uuid' },
    sql`
      update event set version = version + 1
      where id = any(array(
        select id from event where id = any(array(select event_id from input)) for no key update skip locked))
      returning *`,
  ),
};

const CALLER_STATEMENT = defineBatchedStatement<
  ActorKey & { principalKey: string; idempotencyKey?: string }
>(
  { ...ACTOR_KEY_TYPES, principalKey: 'text', idempotencyKey: 'text' },
  sql`
    select actor.*, input.event_id as locked_event_id, (
      select response from idempotency_record
      where (event_id, principal_key, idempotency_key) = (input.event_id, input.principal_key, input.idempotency_key)
    ) as first_response
    from input left join ${ACTOR_SQL} as actor on true`,
);

/**
 * Locks each caller's event by advancing its version, and reads the caller. The state is absent
 * for an event that does not exist or was skipped, and for all but the first caller of an event.
 * `wait` takes a single caller.
 */
export async function lockCommandEvents(
  transaction: Transaction,
  callers: EventCaller[],
  onLocked: keyof typeof LOCK_STATEMENTS,
): Promise<(LockedState | undefined)[]> {
  const firstCallers = callers.filter(
    (caller, index) => callers.findIndex(({ eventId }) => eventId === caller.eventId) === index,
  );
  const callerKeys = firstCallers.map((caller) => ({
    ...getActorKey(caller),
    principalKey: getPrincipalKey(caller.principal),
    idempotencyKey: caller.idempotencyKey,
  }));
  // A statement that waited for the lock still reads other tables as they were before the wait,
  // so the callers are read by a second statement. Both go out in one round trip.
  const [{ rows: events }, { rows: callerRows }] = await Promise.all([
    transaction.sendStatement<EventRow>(
      LOCK_STATEMENTS[onLocked].buildStatement(
        transaction,
        firstCallers.map(({ eventId }) => ({ eventId })),
      ),
    ),
    transaction.sendStatement<CallerRow>(CALLER_STATEMENT.buildStatement(transaction, callerKeys)),
  ]);

  const unassignedEvents = new Map(events.map((event) => [event.id, event]));
  return callers.map(({ eventId }) => {
    const event = unassignedEvents.get(eventId);
    const row = callerRows.find(({ lockedEventId }) => lockedEventId === eventId);
    unassignedEvents.delete(eventId);
    return (
      event &&
      row && {
        event,
        participant: row.id === null ? undefined : row,
        firstResponse: row.firstResponse,
      }
    );
  });
}

const VERSION_DECREMENT = defineBatchedStatement<{ eventId: string }>(
  { eventId: 'uuid' },
  sql`update event set version = version - 1 from input where id = input.event_id`,
);

/** For a command that was refused in a transaction which still commits. */
export function undoVersionIncrement(transaction: Transaction, eventId: string): void {
  transaction.queueRow(VERSION_DECREMENT, { eventId });
}
