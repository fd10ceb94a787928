import type { SendMessageInput } from '@potluck/contract/chat';
import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import type { EventCaller } from '../../infrastructure/event-access';
import { runEventCommand, type EventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { buildChatBurstInsert } from '../notifications/notify';

/** A repeated `id` returns the stored message, with or without an idempotency key. */
export async function sendMessage(
  context: ServerContext,
  caller: EventCaller,
  { id, body }: SendMessageInput,
) {
  const { eventVersion, ...message } = await runEventCommand(
    context,
    caller,
    { action: 'sendMessage', changedResourceTypes: [] },
    async (command) => {
      const { transaction, event, actor, now } = command;
      const sequenceNumber = event.lastMessageSequenceNumber + 1;
      const { numAffectedRows } = await sql`
        with message as (
          insert into chat_message (id, event_id, sequence_number, author_id, body, is_via_link, created_at)
          values (${id}, ${event.id}, ${sequenceNumber}, ${actor.id}, ${body}, ${caller.principal.type === 'link'}, ${now})
          on conflict (id) do nothing
          returning event_id, sequence_number
        ), burst as (${buildChatBurstInsert(event.id, sequenceNumber)})
        update event set last_message_sequence_number = message.sequence_number
        from message where event.id = message.event_id
      `.execute(transaction);
      if (!numAffectedRows) return requireOwnMessage(command, id);

      command.publishAfterCommit({ type: 'messageAdded', eventId: event.id, sequenceNumber });
      return { id, sequenceNumber };
    },
  );
  // The body stays out of the stored response, which would outlive the message's deletion.
  return { eventVersion, message: { ...message, body } };
}

function requireOwnMessage({ transaction, actor }: EventCommand, messageId: string) {
  return transaction
    .selectFrom('chatMessage')
    .select(['id', 'sequenceNumber'])
    .where('id', '=', messageId)
    .where('authorId', '=', actor.id)
    .executeTakeFirstOrThrow(
      () => new ApiError('ID_CONFLICT', `message id ${messageId} is in use`),
    );
}
