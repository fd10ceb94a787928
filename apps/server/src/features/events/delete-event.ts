import { sql } from 'kysely';
import type { EventRow } from '../../database/tables/events';
import type { EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyEventsDeleted } from '../notifications/queueing/notify-guests';

/** Deletes `events`, which the transaction has locked, with all their rows and photo files. */
export async function deleteLockedEvents(
  scope: TransactionScope,
  events: EventRow[],
): Promise<void> {
  await notifyEventsDeleted(scope, events);
  // The outer query still sees the participants that the deletion cascades to.
  const participants = await scope.transaction
    .with('deletedEvent', (database) =>
      database
        .deleteFrom('event')
        .where('id', '=', sql<string>`any(${events.map(({ id }) => id)}::uuid[])`)
        .returning(['id', 'version']),
    )
    .selectFrom('deletedEvent')
    .innerJoin('participant', 'participant.eventId', 'deletedEvent.id')
    .select(['eventId', 'version as eventVersion', 'participant.id as participantId', 'userId'])
    .where('removedAt', 'is', null)
    .execute();
  for (const participant of participants) {
    scope.publishAfterCommit({ type: 'accessEnded', ...participant });
  }
}

export function deleteEvent(context: ServerContext, caller: EventCaller) {
  return runEventCommand(
    context,
    caller,
    { action: 'deleteEvent', changedResourceTypes: [] },
    (command) => deleteLockedEvents(command, [command.event]),
  );
}
