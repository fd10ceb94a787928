import type { ResourceType } from '@potluck/contract/socket';
import { sql } from 'kysely';
import type { EventRow } from '../database/tables/events';
import type { TransactionScope } from './run-transaction';

/**
 * Locks events for a write that has no calling participant or that spans events, advances their
 * versions and publishes the change after commit. Id order prevents deadlocks, so call it once
 * per transaction and before any other lock. Events that no longer exist are left out.
 */
export async function lockEvents(
  scope: TransactionScope,
  eventIds: readonly string[],
  changedResourceTypes: ResourceType[],
): Promise<EventRow[]> {
  if (eventIds.length === 0) return [];
  const { rows: events } = await sql<EventRow>`
    with locked as materialized (
      select id from event where id = any(${eventIds}::uuid[]) order by id for no key update
    )
    update event set version = version + 1 from locked where event.id = locked.id returning event.*
  `.execute(scope.transaction);
  publishEventChanges(scope, events, changedResourceTypes);
  return events;
}

export function publishEventChanges(
  scope: TransactionScope,
  events: EventRow[],
  changedResourceTypes: ResourceType[],
): void {
  for (const { id: eventId, version: eventVersion } of events) {
    scope.publishAfterCommit({ type: 'eventChanged', eventId, eventVersion, changedResourceTypes });
  }
}
