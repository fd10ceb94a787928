import type { UpdateChatStateInput } from '@potluck/contract/chat';
import { sql } from 'kysely';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import { buildParticipantChange } from '../../infrastructure/changes/change';
import type { ServerContext } from '../../infrastructure/server-context';

/**
 * The read position and the mute flag are private to the caller. Changing them neither locks the
 * event nor counts as acting in it.
 */
export async function updateChatState(
  context: ServerContext,
  caller: EventCaller,
  { lastReadSequenceNumber = 0, isChatMuted }: UpdateChatStateInput,
): Promise<void> {
  const { actor, event } = await requireEventAccess(context, caller, 'viewChat');
  await context.database
    .updateTable('participant')
    .set({
      isChatMuted,
      lastReadSequenceNumber: sql`greatest(last_read_sequence_number, least(${lastReadSequenceNumber},
        (select last_message_sequence_number from event where id = participant.event_id)))`,
    })
    .where('id', '=', actor.id)
    .execute();
  context.changePublisher.publishChange(buildParticipantChange('viewerChanged', event, actor));
}
