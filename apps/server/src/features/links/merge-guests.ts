import { ApiError } from '@potluck/contract/errors';
import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { planMerge } from '@potluck/domain/participant-merge';
import type { ParticipantRow } from '../../database/tables/events';
import { requireParticipant, type EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { mergeParticipants } from './merge-participants';

/** An invitation's name is often only a given name, so without an account the longer name stays. */
function selectDisplayName(source: ParticipantRow, target: ParticipantRow): string | null {
  const countWords = ({ displayName }: ParticipantRow) =>
    displayName && displayName !== DEFAULT_GUEST_NAME ? displayName.split(' ').length : 0;
  const isSourcePreferred = !target.hasAccountActed && countWords(source) > countWords(target);
  return (isSourcePreferred ? source : target).displayName;
}

/** A host states that two guests are one person. */
export function mergeGuests(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
  duplicateParticipantId: string,
) {
  return runEventCommand(
    context,
    caller,
    {
      action: 'manageGuests',
      changedResourceTypes: ['participants', 'items', 'messages', 'photos'],
    },
    async (command) => {
      const { transaction } = command;
      const mergePlan = planMerge(
        await requireParticipant(transaction, command, participantId),
        await requireParticipant(transaction, command, duplicateParticipantId),
      );
      if (!mergePlan) {
        throw new ApiError(
          'MERGE_REFUSED',
          'participantId and duplicateParticipantId must be two guests, at most one with hasAccountActed',
        );
      }
      const { source, target } = mergePlan;
      await mergeParticipants(command, { source, target, shouldKeepLink: true });
      // A copied event invites an account without its number. A row with a number has that owner.
      const userId =
        target.phone || source.phone ? target.userId : (target.userId ?? source.userId);
      await transaction
        .updateTable('participant')
        .set({ userId, displayName: selectDisplayName(source, target) })
        .where('id', '=', target.id)
        .execute();
      return { participantId: target.id };
    },
  );
}
