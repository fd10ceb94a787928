import type { ParticipantRow } from '../../database/tables/events';
import { requireParticipant, type EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

export async function setConfirmedRevision(
  { transaction, actor }: EventCommand,
  scheduleRevision: number,
  { id, confirmedScheduleRevision }: ParticipantRow = actor,
): Promise<void> {
  await transaction
    .updateTable('participant')
    .set({ confirmedScheduleRevision: Math.max(confirmedScheduleRevision, scheduleRevision) })
    .where('id', '=', id)
    .execute();
}

/**
 * `scheduleRevision` is the one that the guest saw, so a later change stays unconfirmed. With
 * `participantId`, a host confirms for a guest whom they have told in person.
 */
export function confirmScheduleChange(
  context: ServerContext,
  caller: EventCaller,
  { scheduleRevision, participantId }: { scheduleRevision: number; participantId?: string },
) {
  return runEventCommand(
    context,
    caller,
    {
      action: participantId ? 'setRsvpForOthers' : 'viewHeader',
      changedResourceTypes: ['participants'],
    },
    async (command) =>
      setConfirmedRevision(
        command,
        Math.min(scheduleRevision, command.event.scheduleRevision),
        await requireParticipant(command.transaction, command, participantId ?? 'me'),
      ),
  );
}
