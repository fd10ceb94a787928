import type { ResourceType } from '@potluck/contract/socket';
import { sql } from 'kysely';
import type { EventRow } from '../database/tables/events';
import type { TransactionScope } from './run-transaction';

function buildLockQuery(eventIds: readonly string[]) {
  return sql`select id from event where id = any(${eventIds}::uuid[]) order by id for no key update`;
}

/**
 * Locks events for a write that has no calling participant or that spans events, advances their
 * versions and publishes the change after commit. Id order prevents deadlocks, so a transaction
 * locks all of its events at once and before any other lock. Deleted events are left out.
 */
export async function lockEvents(
  scope: TransactionScope,
  eventIds: readonly string[],
  changedResourceTypes: ResourceType[],
): Promise<EventRow[]> {
  if (eventIds.length === 0) return [];
  const { rows: events } = await sql<EventRow>`
    with locked as materialized (${buildLockQuery(eventIds)})
    update event set version = version + 1 from locked where event.id = locked.id returning event.*
  `.execute(scope.transaction);
  for (const { id: eventId, version: eventVersion } of events) {
    scope.publishAfterCommit({ type: 'eventChanged', eventId, eventVersion, changedResourceTypes });
  }
  return events;
}

/**
 * Locks events as `lockEvents` does, for a write that their participants must not notice. It
 * neither advances a version nor publishes, so the write must leave every event snapshot unchanged.
 */
export async function lockEventsWithoutVersioning(
  { transaction }: TransactionScope,
  eventIds: readonly string[],
): Promise<void> {
  await buildLockQuery(eventIds).execute(transaction);
}
