import type { Transaction } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';

/** An invitation reveals nothing about a number's owner until that account acts in the event. */
export function copyProfileToParticipant(
  transaction: Transaction,
  participantId: string,
): Promise<ParticipantRow> {
  return transaction
    .updateTable('participant')
    .from('profile')
    .set((builder) => ({
      hasAccountActed: true,
      displayName: builder.fn.coalesce('profile.displayName', 'participant.displayName'),
      avatarId: builder.ref('profile.avatarId'),
    }))
    .whereRef('profile.id', '=', 'participant.userId')
    .where('participant.id', '=', participantId)
    .returningAll('participant')
    .executeTakeFirstOrThrow();
}
