import { ApiError } from '@potluck/contract/errors';
import type { CorrectPhoneInput } from '@potluck/contract/invitations';
import { requireParticipant, type EventCaller } from '../../infrastructure/event-access';
import { runEventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { requireValidPhone } from '../auth/require-valid-phone';
import { findCallerRegion } from './caller-region';
import { insertInvitations } from './insert-invitations';
import { markParticipantsRemoved } from './remove-participants';

function createPhoneConflictError(): ApiError {
  return new ApiError('PHONE_ALREADY_INVITED', 'phone belongs to a participant of the event');
}

/** The mistyped number's owner may have used the link, so the new participant starts as pending. */
export function correctParticipantPhone(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
  input: CorrectPhoneInput,
) {
  return runEventCommand(
    context,
    caller,
    { action: 'inviteGuests', changedResourceTypes: ['participants', 'items'] },
    async (command) => {
      const participant = await requireParticipant(command.transaction, command, participantId);
      const region = input.defaultRegion ?? (await findCallerRegion(command.transaction, caller));
      const { phone } = requireValidPhone(input.phone, region);
      if (phone === participant.phone) throw createPhoneConflictError();

      await markParticipantsRemoved(command, [participant]);
      const previousName = participant.hasAccountActed ? null : participant.displayName;
      const [outcome] = await insertInvitations(command, [
        {
          phone,
          contactName: participant.contactName,
          displayName: input.displayName || previousName,
        },
      ]);
      if (outcome?.invitationStatus !== 'invited' || !outcome.participantId) {
        throw createPhoneConflictError();
      }
      return { participantId: outcome.participantId };
    },
  );
}
