import type { ResourceType } from '@potluck/contract/socket';
import { sql } from 'kysely';
import type { Transaction } from '../database/database';
import { isTransientDatabaseError } from '../database/database-errors';
import type { EventRow } from '../database/tables/events';
import type { Change } from './changes/change';
import type { ServerContext } from './server-context';

/** Inside a transaction, query only through `transaction`: a second connection can exhaust the pool. */
export interface TransactionScope {
  context: ServerContext;
  transaction: Transaction;
  now: Date;
  publishAfterCommit(change: Change): void;
}

export async function runTransaction<Result>(
  context: ServerContext,
  runOperation: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  function publishChanges(): void {
    for (const change of changes) context.changePublisher.publishChange(change);
  }
  try {
    const result = await context.database.runInTransaction((transaction) =>
      runOperation({
        context,
        transaction,
        now: context.clock.getNow(),
        publishAfterCommit: (change) => changes.push(change),
      }),
    );
    publishChanges();
    return result;
  } catch (error) {
    // The commit may have succeeded with only its reply lost. A needless change costs one refetch.
    if (isTransientDatabaseError(error)) publishChanges();
    throw error;
  }
}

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
