import type { EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyEventCancelled } from '../notifications/queueing/notify-guests';

export function cancelEvent(context: ServerContext, caller: EventCaller) {
  return runEventCommand(
    context,
    caller,
    { action: 'cancelEvent', changedResourceTypes: ['event', 'participants'] },
    async (command) => {
      await command.transaction
        .updateTable('event')
        .set({ status: 'cancelled', updatedAt: command.now })
        .where('id', '=', command.event.id)
        .execute();
      await notifyEventCancelled(command);
    },
  );
}
