import { ApiError } from '@potluck/contract/errors';
import {
  isOwnParticipantId,
  requireParticipant,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

export function renameParticipant(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
  displayName: string,
) {
  return runEventCommand(
    context,
    caller,
    {
      action: (actor) => (isOwnParticipantId(actor, participantId) ? 'setOwnName' : 'manageGuests'),
      changedResourceTypes: ['participants', 'messages', 'photos'],
    },
    async (command) => {
      const participant = await requireParticipant(command.transaction, command, participantId);
      if (participant.hasAccountActed && participant.id !== command.actor.id) {
        throw new ApiError(
          'FORBIDDEN',
          `displayName of participant ${participant.id} comes from their profile`,
        );
      }
      await command.transaction
        .updateTable('participant')
        .set({ displayName })
        .where('id', '=', participant.id)
        .execute();
    },
  );
}
