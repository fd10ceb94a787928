import type { EventAction } from '@potluck/domain/permissions';
import type { ParticipantRow } from '../../database/tables/events';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import { lockEventsWithoutVersioning } from '../../infrastructure/lock-events';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';

/**
 * Runs a write under the event's lock that other participants cannot observe. `runEventCommand`
 * would count it as the account's first action, and show the caller's profile to the host.
 */
export function runModerationCommand(
  context: ServerContext,
  caller: EventCaller,
  action: EventAction,
  runOperation: (scope: TransactionScope, actor: ParticipantRow) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (scope) => {
    await lockEventsWithoutVersioning(scope, [caller.eventId]);
    const transactionContext = { ...context, database: scope.transaction };
    const { actor } = await requireEventAccess(transactionContext, caller, action);
    await runOperation(scope, actor);
  });
}
