import type { Versioned } from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database';
import { requirePermission, type EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

/**
 * Starts an update that erases message bodies and keeps the rows, so that sequence numbers have
 * no gaps. The caller adds the `where` clause, holds the events' locks and publishes `messages`.
 */
export function buildMessageErasure(transaction: Transaction) {
  return transaction.updateTable('chatMessage').set({
    body: '',
    deletedInEventVersion: sql`(select version from event where id = chat_message.event_id)`,
  });
}

export function deleteMessage(
  context: ServerContext,
  caller: EventCaller,
  messageId: string,
): Promise<Versioned> {
  return runEventCommand(
    context,
    caller,
    { action: 'deleteOwnContent', changedResourceTypes: ['messages'] },
    async (command) => {
      const { authorId } = await buildMessageErasure(command.transaction)
        .where('id', '=', messageId)
        .where('eventId', '=', caller.eventId)
        .returning('authorId')
        .executeTakeFirstOrThrow(
          () => new ApiError('NOT_FOUND', `message ${messageId} is not in event ${caller.eventId}`),
        );
      if (authorId !== command.actor.id) requirePermission('moderateContent', command);
    },
  );
}
