import type { EventCaller } from '../../infrastructure/event-access';
import { runEventCommand, type EventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

export async function setConfirmedRevision(
  { transaction, actor }: EventCommand,
  scheduleRevision: number,
): Promise<void> {
  await transaction
    .updateTable('participant')
    .set({ confirmedScheduleRevision: Math.max(actor.confirmedScheduleRevision, scheduleRevision) })
    .where('id', '=', actor.id)
    .execute();
}

/** `scheduleRevision` is the one that the guest saw, so a later change stays unconfirmed. */
export function confirmScheduleChange(
  context: ServerContext,
  caller: EventCaller,
  { scheduleRevision }: { scheduleRevision: number },
) {
  return runEventCommand(
    context,
    caller,
    { action: 'viewHeader', changedResourceTypes: ['participants'] },
    (command) =>
      setConfirmedRevision(command, Math.min(scheduleRevision, command.event.scheduleRevision)),
  );
}
