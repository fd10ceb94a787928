import { ApiError } from '@potluck/contract/errors';
import type { ParticipantRole } from '@potluck/domain/participant';
import { requireParticipant, type EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

async function updateRole(
  { transaction }: EventCommand,
  participantId: string,
  role: ParticipantRole,
) {
  await transaction
    .updateTable('participant')
    .set(role === 'host' ? { role, rsvp: 'going', isRsvpEnteredByHost: false } : { role })
    .where('id', '=', participantId)
    .execute();
}

/** The role `host` hands the event over, and the previous host becomes a co-host. */
export function setParticipantRole(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
  role: ParticipantRole,
) {
  return runEventCommand(
    context,
    caller,
    { action: 'manageRoles', changedResourceTypes: ['event', 'participants'] },
    async (command) => {
      const { transaction, event, actor, now } = command;
      const participant = await requireParticipant(transaction, command, participantId);
      if (participant.role === role) return;
      if (participant.role === 'host') {
        throw new ApiError('FORBIDDEN', 'role host ends only when another participant receives it');
      }
      // `userId` alone must not decide: the outcome would reveal that a number has an account.
      if (!participant.hasAccountActed || !participant.userId) {
        throw new ApiError(
          'ROLE_REQUIRES_ACCOUNT',
          `participant ${participant.id} has not acted in the event with an account`,
        );
      }
      if (role !== 'guest' && participant.rsvp === 'declined') {
        throw new ApiError(
          'ROLE_RECIPIENT_DECLINED',
          `participant ${participant.id} has rsvp declined`,
        );
      }

      if (role === 'host') {
        // A unique index allows one host per event, so the demotion comes first.
        await updateRole(command, actor.id, 'cohost');
        await transaction
          .updateTable('event')
          .set({ hostId: participant.userId, updatedAt: now })
          .where('id', '=', event.id)
          .execute();
      }
      await updateRole(command, participant.id, role);
    },
  );
}
