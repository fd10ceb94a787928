import { ApiError } from '@potluck/contract/errors';
import type { CorrectPhoneInput } from '@potluck/contract/invitations';
import type { ParticipantRow } from '../../database/tables/events';
import { requireParticipant, type EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { findUserIdsByPhone } from '../auth/account-linking';
import { requireValidPhone } from '../auth/require-valid-phone';
import { notifyInvited } from '../notifications/queueing/notify-guests';
import { findCallerRegion } from './caller-region';
import { insertInvitations } from './insert-invitations';
import { markParticipantsRemoved } from './remove-participants';

function createPhoneConflictError(): ApiError {
  return new ApiError('PHONE_ALREADY_INVITED', 'phone belongs to a participant of the event');
}

/** No text has gone to a wrong number, so the participant keeps their RSVP, claims and links. */
async function addParticipantPhone(
  command: EventCommand,
  { id, phone, displayName }: Pick<ParticipantRow, 'id' | 'displayName'> & { phone: string },
) {
  const { transaction, event } = command;
  const userId = (await findUserIdsByPhone(transaction, [phone])).get(phone);
  const conflictingParticipant = await transaction
    .selectFrom('participant')
    .select('id')
    .where('eventId', '=', event.id)
    .where('removedAt', 'is', null)
    .where(({ or }) => or({ phone, userId }))
    .executeTakeFirst();
  if (conflictingParticipant) throw createPhoneConflictError();

  await transaction
    .updateTable('participant')
    .set({ phone, userId, displayName })
    .where('id', '=', id)
    .execute();
  await notifyInvited(command, [id]);
  return { participantId: id };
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
      // A group-link visitor has no `contactName`, and may have typed the name of the number's owner.
      if (!participant.phone && !participant.userId && participant.contactName) {
        const displayName = input.displayName || participant.displayName;
        return addParticipantPhone(command, { id: participant.id, phone, displayName });
      }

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
